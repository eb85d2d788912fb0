import {RadioErrorCode} from '../domain/radio';
import {RADIO_RETRY_INTERVAL_MS, SCAN_RECOVERY_DELAY_MS} from './tuning';

/**
 * Keeps a scan running. `onErrorChange` receives a `RadioErrorCode`, and null once a later scan
 * has delivered a beacon or run for `SCAN_RECOVERY_DELAY_MS`. A resolved start proves nothing,
 * because Android reports a failed start afterwards.
 */
export function createScanner({radio, clock, onSighting, onErrorChange}) {
  let currentScan = null;
  let hasError = false;
  // Restarts a failed scan, or clears the error of a restarted one.
  let timer = null;

  function setTimer(callback, delayMs) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(callback, delayMs);
  }

  function clearError() {
    hasError = false;
    onErrorChange(null);
  }

  function startScan(mode) {
    const scan = {
      mode,

      onSighting(beacon) {
        if (scan === currentScan) {
          onSighting(beacon);
          if (hasError) {
            clearError();
          }
        }
      },

      onError(error) {
        if (scan === currentScan) {
          currentScan = null;
          hasError = true;
          setTimer(() => startScan(mode), RADIO_RETRY_INTERVAL_MS);
          onErrorChange(error.code ?? RadioErrorCode.SCAN_FAILED);
        }
      },
    };
    currentScan = scan;
    if (hasError) {
      setTimer(clearError, SCAN_RECOVERY_DELAY_MS);
    }
    radio.startScan(scan).catch(scan.onError);
  }

  return {startScan};
}
