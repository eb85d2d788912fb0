import {AGE_CHECK_TIMEOUT_MS} from '../src/domain/limits';
import {waitForDelay} from './fakes/waitForDelay';

const ADULT_AGE_YEARS = 18;

/** Returns an `AgeVerifier` whose result and delay are set through `controls`. It passes by default. */
export function createFakeAgeVerifier({clock, connectivity}) {
  let result = {status: 'pass'};
  let delayMs = 0;

  return {
    async verify() {
      if (!(await connectivity.isOnline())) {
        return {status: 'offline'};
      }
      if (delayMs > AGE_CHECK_TIMEOUT_MS) {
        await waitForDelay(clock, AGE_CHECK_TIMEOUT_MS);
        return {status: 'fail', reason: 'timeout'};
      }
      await waitForDelay(clock, delayMs);
      return result;
    },
    controls: {
      setAge(years) {
        result = {status: years >= ADULT_AGE_YEARS ? 'pass' : 'under18'};
      },
      setResult(nextResult) {
        result = nextResult;
      },
      setDelay(nextDelayMs) {
        delayMs = nextDelayMs;
      },
    },
  };
}
