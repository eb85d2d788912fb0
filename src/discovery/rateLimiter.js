/** Returns `tryAcquire()`, which returns true at most `maxCount` times in any `windowMs`. */
export function createRateLimiter(clock, maxCount, windowMs) {
  let acquisitionTimes = [];

  return function tryAcquire() {
    const nowMs = clock.getMonotonicTimeMs();
    acquisitionTimes = acquisitionTimes.filter(time => nowMs - time < windowMs);
    if (acquisitionTimes.length >= maxCount) {
      return false;
    }
    acquisitionTimes.push(nowMs);
    return true;
  };
}
