/** The events that the modules in `modules/radio` emit. */
export const NativeEvent = {
  /** `{centralId, value, mtu}`: a subscribed central wrote `value` (base64). */
  WRITE: 'BlePeripheralWrite',
  /** `{centralId}`: a central unsubscribed or disconnected. */
  UNSUBSCRIBE: 'BlePeripheralUnsubscribe',
  /** iOS only: the notification queue has capacity again. */
  READY_TO_NOTIFY: 'BlePeripheralReadyToNotify',
  /** Android only: once a second while the foreground service runs. */
  SERVICE_TICK: 'RadarServiceTick',
  /** Android only: the foreground service was destroyed. */
  SERVICE_STOP: 'RadarServiceStop',
};
