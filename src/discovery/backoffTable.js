import {createBoundedMap} from './boundedMap';
import {
  HANDLE_COOLDOWN_MS,
  MAX_BACKOFF_COUNT,
  MAX_BACKOFF_MS,
  MAX_FAILURE_COUNT,
  MIN_BACKOFF_MS,
} from './tuning';

function getBackoffMs(failureCount) {
  return failureCount >= MAX_FAILURE_COUNT
    ? HANDLE_COOLDOWN_MS
    : Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** (failureCount - 1));
}

/** Spaces connections by handle, so that a phone cannot escape its backoff with a new ID. */
export function createBackoffTable(clock) {
  const entries = createBoundedMap(MAX_BACKOFF_COUNT);

  function recordFailures(handle, failureCount, attemptedAt) {
    const retryAt = clock.getMonotonicTimeMs() + getBackoffMs(failureCount);
    entries.set(handle, {failureCount, attemptedAt, retryAt});
  }

  /** A handle that has been silent since a failed attempt began has probably changed or left. */
  function isHeardSinceFailure({handle, lastSeenAt}) {
    return lastSeenAt > (entries.get(handle)?.attemptedAt ?? -Infinity);
  }

  return {
    isHeardSinceFailure,
    recordSuccess: handle => entries.delete(handle),

    /** Returns the number of consecutive failures. */
    recordFailure(handle, attemptedAt) {
      const failureCount = (entries.get(handle)?.failureCount ?? 0) + 1;
      recordFailures(handle, failureCount, attemptedAt);
      return failureCount;
    },

    startCooldown: (handle, attemptedAt) =>
      recordFailures(handle, MAX_FAILURE_COUNT, attemptedAt),

    canRetry: sighting =>
      isHeardSinceFailure(sighting) &&
      clock.getMonotonicTimeMs() >=
        (entries.get(sighting.handle)?.retryAt ?? -Infinity),
  };
}
