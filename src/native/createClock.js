import {SECOND_MS} from '../domain/limits';

/** The largest delay that `setTimeout` accepts: a signed 32-bit count of milliseconds. */
const MAX_SYSTEM_DELAY_MS = 2 ** 31 - 1;
/** A smaller difference between the two system clocks is rounding or drift. */
const MIN_SLEEP_MS = SECOND_MS;

/**
 * Returns a monotonic time source that includes the time that the phone sleeps. `performance.now`
 * stops during sleep on both platforms, so the time that the wall clock gains on it is added.
 * A wall clock that is set forward also counts as sleep; one that is set back has no effect.
 */
function createMonotonicTimeSource(system) {
  let totalSleepMs = 0;
  let lastWallOffsetMs = system.Date.now() - system.performance.now();

  return function getMonotonicTimeMs() {
    const awakeTimeMs = system.performance.now();
    const wallOffsetMs = system.Date.now() - awakeTimeMs;
    const sleepMs = wallOffsetMs - lastWallOffsetMs;
    lastWallOffsetMs = wallOffsetMs;
    if (sleepMs >= MIN_SLEEP_MS) {
      totalSleepMs += sleepMs;
    }
    return awakeTimeMs + totalSleepMs;
  };
}

/**
 * Creates the `clock` service from `system`, the JavaScript global object.
 * Android suspends JavaScript timers in the background, so each tick of `subscribeToTick` also
 * runs the timers that are due.
 */
export function createClock({system, subscribeToTick}) {
  const getMonotonicTimeMs = createMonotonicTimeSource(system);
  const pendingTimers = new Set();

  function cancelTimer(timer) {
    if (pendingTimers.delete(timer)) {
      system.clearTimeout(timer.systemHandle);
    }
  }

  function runTimer(timer) {
    // An earlier callback of the same tick may have cancelled `timer`.
    if (pendingTimers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function scheduleSystemTimer(timer) {
    const remainingMs = Math.ceil(timer.dueAtMs - getMonotonicTimeMs());
    timer.systemHandle = system.setTimeout(
      () => (isDue(timer) ? runTimer(timer) : scheduleSystemTimer(timer)),
      Math.min(Math.max(remainingMs, 0), MAX_SYSTEM_DELAY_MS),
    );
  }

  function isDue(timer) {
    return timer.dueAtMs <= getMonotonicTimeMs();
  }

  subscribeToTick(() => {
    [...pendingTimers]
      .filter(isDue)
      .sort((timer, otherTimer) => timer.dueAtMs - otherTimer.dueAtMs)
      .forEach(runTimer);
  });

  return {
    getTimeMs: () => system.Date.now(),
    getMonotonicTimeMs,
    setTimeout(callback, delayMs) {
      const timer = {callback, dueAtMs: getMonotonicTimeMs() + delayMs};
      pendingTimers.add(timer);
      scheduleSystemTimer(timer);
      return timer;
    },
    clearTimeout: cancelTimer,
  };
}
