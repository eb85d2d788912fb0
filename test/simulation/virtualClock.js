// React Native's Jest preset and Jest's fake timers replace the global `setImmediate`.
import {setImmediate} from 'node:timers';
import {createTimerQueue} from './timerQueue';

const DEFAULT_START_TIME_MS = Date.UTC(2026, 5, 1, 12);

function drainMicrotasks() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a clock whose time passes only in `advance`. Monotonic time starts at 0. Needs Node. */
export function createVirtualClock({startTimeMs = DEFAULT_START_TIME_MS} = {}) {
  const queue = createTimerQueue();
  let monotonicTimeMs = 0;
  let wallOffsetMs = startTimeMs;

  return {
    getTimeMs: () => Math.floor(wallOffsetMs + monotonicTimeMs),
    getMonotonicTimeMs: () => monotonicTimeMs,

    setTimeout(callback, delayMs) {
      const dueTimeMs = monotonicTimeMs + (delayMs > 0 ? delayMs : 0);
      return queue.addTimer(dueTimeMs, callback);
    },

    clearTimeout(timer) {
      if (timer) {
        queue.removeTimer(timer);
      }
    },

    /**
     * Runs the timers due within `durationMs` in order. Promise continuations run before the
     * first timer and after each one. Rejects with the error of a callback that throws.
     */
    async advance(durationMs) {
      if (!(durationMs >= 0)) {
        throw new RangeError(`durationMs must be >= 0; received ${durationMs}`);
      }
      const endTimeMs = monotonicTimeMs + durationMs;
      await drainMicrotasks();
      while (queue.getEarliestTimer()?.dueTimeMs <= endTimeMs) {
        const timer = queue.getEarliestTimer();
        queue.removeTimer(timer);
        monotonicTimeMs = timer.dueTimeMs;
        timer.callback();
        await drainMicrotasks();
      }
      monotonicTimeMs = Math.max(monotonicTimeMs, endTimeMs);
    },

    /** Changes wall time only, as when the user sets the date. */
    jumpWallTime(deltaMs) {
      wallOffsetMs += deltaMs;
    },

    getTimerCount: queue.getTimerCount,
  };
}
