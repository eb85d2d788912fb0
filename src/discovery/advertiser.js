import {RadioErrorCode} from '../domain/radio';
import {ignoreExpectedError} from './expectedErrors';
import {RADIO_RETRY_INTERVAL_MS} from './tuning';

/** Keeps one ID advertised. `onErrorChange` receives a `RadioErrorCode`, or null on success. */
export function createAdvertiser({radio, clock, onConnection, onErrorChange}) {
  let advertisedId = null;
  let retryTimer = null;

  async function startAdvertising(ephemeralId) {
    advertisedId = ephemeralId;
    clock.clearTimeout(retryTimer);
    const errorCode = await radio
      .startAdvertising({ephemeralId, onConnection})
      .then(
        () => null,
        error => error.code ?? RadioErrorCode.ADVERTISING_FAILED,
      );
    if (ephemeralId !== advertisedId) {
      return;
    }
    if (errorCode) {
      retryTimer = clock.setTimeout(
        () => startAdvertising(ephemeralId),
        RADIO_RETRY_INTERVAL_MS,
      );
    }
    onErrorChange(errorCode);
  }

  function stopAdvertising() {
    if (advertisedId !== null) {
      advertisedId = null;
      clock.clearTimeout(retryTimer);
      radio.stopAdvertising().catch(ignoreExpectedError);
    }
  }

  return {startAdvertising, stopAdvertising};
}
