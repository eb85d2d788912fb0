import {waitForDelay} from './waitForDelay';

const DEFAULT_POSITION = {lat: 52.5208, lng: 13.4094, accuracyM: 12};

/** `getPosition` resolves null without the location permission, or when the delay exceeds `timeoutMs`. */
export function createFakeGeolocation({clock, permissions}) {
  let position = DEFAULT_POSITION;
  let delayMs = 0;
  let requestCount = 0;

  async function hasLocationPermission() {
    const rows = await permissions.checkAll();
    return rows.some(
      ({id, status}) => id === 'location' && status === 'granted',
    );
  }

  return {
    async getPosition(timeoutMs) {
      requestCount += 1;
      if (!(await hasLocationPermission())) {
        return null;
      }
      const result = delayMs > timeoutMs ? null : position;
      await waitForDelay(clock, Math.min(delayMs, timeoutMs));
      return result;
    },
    controls: {
      setPosition(nextPosition) {
        position = nextPosition;
      },
      setDelay(nextDelayMs) {
        delayMs = nextDelayMs;
      },
      getRequestCount: () => requestCount,
    },
  };
}
