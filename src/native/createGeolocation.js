import {MINUTE_MS} from '../domain/limits';

const MAX_FIX_AGE_MS = MINUTE_MS;
/** A fix at least this accurate ends a request before its timeout. */
const SUFFICIENT_ACCURACY_M = 50;

/** An error ends one source only; the other source or the timeout still settles the request. */
function ignoreSourceError() {}

/**
 * Creates the `geolocation` service from @react-native-community/geolocation.
 *
 * A request combines two sources. The low-accuracy request answers indoors and with approximate
 * permission. The high-accuracy watch answers offline, and keeps running after the stale fix that
 * iOS often delivers first.
 */
export function createGeolocation({Geolocation, permissions, clock}) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  // Overlapping requests share one watch, because the library can give two watches the same ID.
  const fixListeners = new Set();
  let watchId;

  function addFixListener(listener, timeoutMs) {
    // On iOS, `getCurrentPosition` permanently stops a running watch, so the watch starts after it.
    if (fixListeners.size > 0) {
      Geolocation.clearWatch(watchId);
    }
    fixListeners.add(listener);
    Geolocation.getCurrentPosition(listener, ignoreSourceError, {
      enableHighAccuracy: false,
      maximumAge: MAX_FIX_AGE_MS,
      timeout: timeoutMs,
    });
    watchId = Geolocation.watchPosition(
      fix => fixListeners.forEach(fixListener => fixListener(fix)),
      ignoreSourceError,
      {enableHighAccuracy: true, distanceFilter: 0},
    );
  }

  function removeFixListener(listener) {
    if (fixListeners.delete(listener) && fixListeners.size === 0) {
      Geolocation.clearWatch(watchId);
    }
  }

  function findBestPosition(timeoutMs) {
    return new Promise(resolve => {
      let bestPosition = null;
      const timer = clock.setTimeout(finishRequest, timeoutMs);

      function finishRequest() {
        clock.clearTimeout(timer);
        removeFixListener(handleFix);
        resolve(bestPosition);
      }

      function handleFix({coords, timestamp}) {
        const {latitude, longitude, accuracy} = coords;
        const isStale = clock.getTimeMs() - timestamp > MAX_FIX_AGE_MS;
        // iOS marks an invalid fix with a negative accuracy.
        if (isStale || accuracy < 0) {
          return;
        }
        if (!bestPosition || accuracy < bestPosition.accuracyM) {
          bestPosition = {lat: latitude, lng: longitude, accuracyM: accuracy};
        }
        if (accuracy <= SUFFICIENT_ACCURACY_M) {
          finishRequest();
        }
      }

      addFixListener(handleFix, timeoutMs);
    });
  }

  async function hasPermission() {
    const rows = await permissions.checkAll();
    return rows.some(row => row.id === 'location' && row.status === 'granted');
  }

  return {
    async getPosition(timeoutMs) {
      try {
        return (await hasPermission())
          ? await findBestPosition(timeoutMs)
          : null;
      } catch {
        return null;
      }
    },
  };
}
