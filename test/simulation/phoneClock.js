/** Returns one process's view of the shared `baseClock`, with its own wall time and timers. */
export function createPhoneClock(baseClock) {
  const timers = new Set();
  let wallOffsetMs = 0;
  let isDisposed = false;

  return {
    getTimeMs: () => baseClock.getTimeMs() + wallOffsetMs,
    getMonotonicTimeMs: () => baseClock.getMonotonicTimeMs(),

    setTimeout(callback, delayMs) {
      if (isDisposed) {
        return null;
      }
      const timer = baseClock.setTimeout(() => {
        timers.delete(timer);
        callback();
      }, delayMs);
      timers.add(timer);
      return timer;
    },

    clearTimeout(timer) {
      if (timers.delete(timer)) {
        baseClock.clearTimeout(timer);
      }
    },

    jumpWallTime(deltaMs) {
      wallOffsetMs += deltaMs;
    },

    getTimerCount: () => timers.size,

    /** Cancels every timer and ignores new ones, as when the process is killed. */
    dispose() {
      isDisposed = true;
      timers.forEach(timer => baseClock.clearTimeout(timer));
      timers.clear();
    },
  };
}
