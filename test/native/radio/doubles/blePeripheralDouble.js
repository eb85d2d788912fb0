import {NativeEvent} from '../../../../src/native/radio/nativeEvents';
import {createEventEmitter, createNativeError} from './eventEmitter';

const CALLBACK_DELAY_MS = 10;
const FIRST_BEACON_DELAY_MS = 100;
const BEACON_INTERVAL_MS = 1000;
const IOS_NOTIFICATION_QUEUE_LENGTH = 4;

/** The `BlePeripheral` module of `phone`, as the Kotlin or the Swift source behaves. */
export function createBlePeripheralDouble(room, phone) {
  const {clock} = room;
  const events = createEventEmitter();
  const pendingRejections = new Set();
  // Each entry is `{link, reject}`; `reject` is for Android, whose call is pending until then.
  const unsentNotifications = new Set();
  let beaconTimer = null;
  let isReadyEventDue = false;

  /** Resolves after a platform callback, which never comes if Bluetooth turns off first. */
  function waitForCallback(onCallback) {
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      clock.setTimeout(() => {
        const isDelivered = phone.isPoweredOn() && !phone.isStackUnresponsive;
        if (isDelivered && pendingRejections.delete(reject)) {
          onCallback();
          resolve();
        }
      }, CALLBACK_DELAY_MS);
    });
  }

  function requirePoweredOn() {
    if (!phone.isPoweredOn()) {
      throw createNativeError('E_BLUETOOTH_OFF');
    }
    if (phone.advertisingErrorCode) {
      throw createNativeError(phone.advertisingErrorCode);
    }
  }

  function transmitBeacon() {
    beaconTimer = clock.setTimeout(transmitBeacon, BEACON_INTERVAL_MS);
    room.phones.forEach(receiver => {
      if (receiver !== phone) {
        receiver.scan?.handleAdvertisement(phone.advertisement);
      }
    });
  }

  function endAdvertisement() {
    clock.clearTimeout(beaconTimer);
    phone.advertisement = null;
  }

  function handleUnsubscribe(link) {
    for (const notification of unsentNotifications) {
      if (notification.link === link) {
        unsentNotifications.delete(notification);
        notification.reject?.(createNativeError('E_FAILED'));
      }
    }
    if (link.isSubscribed) {
      link.isSubscribed = false;
      events.emit(NativeEvent.UNSUBSCRIBE, {centralId: link.centralId});
    }
  }

  /** Returns whether the write was accepted. */
  function handleWrite({isSubscribed, centralId, mtu}, value) {
    if (isSubscribed) {
      events.emit(NativeEvent.WRITE, {centralId, value, mtu});
    }
    return isSubscribed;
  }

  function getIncomingLinks() {
    return [...room.links].filter(link => link.peripheral === phone);
  }

  /** What turning Bluetooth off does: no event is emitted and no promise is settled. */
  function destroyServer() {
    endAdvertisement();
    phone.server = null;
    getIncomingLinks().forEach(link => {
      link.isSubscribed = false;
    });
  }

  function transmitNotification(notification, value, onSent) {
    const {link} = notification;
    unsentNotifications.add(notification);
    link.transmit(() => {
      unsentNotifications.delete(notification);
      if (link.canCarry(value)) {
        link.client?.handleNotification(value);
      }
      onSent();
    });
  }

  function notifyOnAndroid(link, value) {
    if ([...unsentNotifications].some(unsent => unsent.link === link)) {
      throw createNativeError('E_FAILED');
    }
    return new Promise((resolve, reject) =>
      transmitNotification({link, reject}, value, () => resolve(true)),
    );
  }

  function notifyOnIos(link, value) {
    if (unsentNotifications.size >= IOS_NOTIFICATION_QUEUE_LENGTH) {
      isReadyEventDue = true;
      phone.callLog.push('notificationRefused');
      return false;
    }
    transmitNotification({link}, value, () => {
      if (isReadyEventDue) {
        isReadyEventDue = false;
        events.emit(NativeEvent.READY_TO_NOTIFY);
      }
    });
    return true;
  }

  const blePeripheral = {
    async openServer(serviceUuid, writeUuid, cardUuid) {
      phone.callLog.push('openServer');
      requirePoweredOn();
      await waitForCallback(() => {
        const uuids = {serviceUuid, writeUuid, cardUuid};
        phone.server = {...uuids, handleWrite, handleUnsubscribe};
      });
    },

    /** Links stay up, as on both platforms. */
    async closeServer() {
      destroyServer();
      const error = createNativeError('E_FAILED');
      pendingRejections.forEach(reject => reject(error));
      pendingRejections.clear();
      unsentNotifications.forEach(({reject}) => reject?.(error));
      unsentNotifications.clear();
    },

    async startAdvertising(serviceUuid, serviceData, localName) {
      endAdvertisement();
      requirePoweredOn();
      const isAndroid = phone.platform === 'android';
      await waitForCallback(() => {
        phone.advertisement = {
          // iOS changes its address on its own schedule.
          address: isAndroid ? room.createAddress() : phone.iosAddress,
          serviceUuid,
          serviceData: isAndroid ? {[serviceUuid]: serviceData} : null,
          localName: isAndroid ? null : localName,
        };
        beaconTimer = clock.setTimeout(transmitBeacon, FIRST_BEACON_DELAY_MS);
      });
    },

    stopAdvertising: async () => endAdvertisement(),

    async sendNotification(centralId, value) {
      const link = getIncomingLinks().find(
        candidate => candidate.centralId === centralId,
      );
      if (!link?.isSubscribed) {
        throw createNativeError('E_FAILED');
      }
      return phone.platform === 'android'
        ? notifyOnAndroid(link, value)
        : notifyOnIos(link, value);
    },

    requestBluetoothEnable: async () => phone.platform === 'android',
  };

  return {blePeripheral, events, destroyServer};
}
