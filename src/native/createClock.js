/** The largest delay that `setTimeout` accepts: a signed 32-bit count of milliseconds. */
const MAX_SYSTEM_DELAY_MS = 2 ** 31 - 1;

/**
 * Creates the `clock` service from `system`, the JavaScript global object.
 * Android suspends JavaScript timers in the background, so each tick of `subscribeToTick` also
 * runs the timers that are due.
 */
export function createClock({system, subscribeToTick}) {
  const pendingTimers = new Set();

  function getMonotonicTimeMs() {
    return system.performance.now();
  }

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
