import {NativeEvent} from '../../../../src/native/radio/nativeEvents';
import {createEventEmitter, createNativeError} from './eventEmitter';

/** The `RadarService` module of the Android `phone`, and the emitter of its events. */
export function createRadarServiceDouble(phone) {
  const serviceEvents = createEventEmitter();

  const radarService = {
    async start(title, body, channelName, usesLocation) {
      if (
        !phone.isForeground ||
        (usesLocation && phone.isLocationTypeRefused)
      ) {
        throw createNativeError('E_FAILED');
      }
      phone.service = {title, body, channelName, usesLocation};
    },
    async stop() {
      if (phone.service) {
        phone.service = null;
        serviceEvents.emit(NativeEvent.SERVICE_STOP);
      }
    },
    isRunning: async () => Boolean(phone.service),
  };

  return {radarService, serviceEvents};
}
