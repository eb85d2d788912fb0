import {createTimerQueue} from '../../test/simulation/timerQueue';

const MAX_BROWSER_DELAY_MS = 2 ** 31 - 1;

/** Returns a clock that starts at `startTimeMs`, follows real time, and can skip ahead or pause. */
export function createPreviewClock(startTimeMs) {
  const queue = createTimerQueue();
  // A message starts a task without the 4 ms minimum delay of nested browser timers.
  const taskChannel = new MessageChannel();
  let originMs = performance.now();
  let pausedAtMs = null;
  let browserTimer = null;
  let isTaskPosted = false;

  function getMonotonicTimeMs() {
    return Math.floor((pausedAtMs ?? performance.now()) - originMs);
  }

  function scheduleEarliestTimer() {
    clearTimeout(browserTimer);
    const timer = queue.getEarliestTimer();
    if (!timer || pausedAtMs !== null || isTaskPosted) {
      return;
    }
    const delayMs = timer.dueTimeMs - getMonotonicTimeMs();
    if (delayMs > 0) {
      browserTimer = setTimeout(
        scheduleEarliestTimer,
        Math.min(delayMs, MAX_BROWSER_DELAY_MS),
      );
    } else {
      isTaskPosted = true;
      taskChannel.port2.postMessage(null);
    }
  }

  // One timer per task, so that promise continuations and rendering run between timers.
  taskChannel.port1.onmessage = () => {
    const timer = queue.getEarliestTimer();
    try {
      if (pausedAtMs === null && timer?.dueTimeMs <= getMonotonicTimeMs()) {
        queue.removeTimer(timer);
        timer.callback();
      }
    } finally {
      isTaskPosted = false;
      scheduleEarliestTimer();
    }
  };

  return {
    getTimeMs: () => startTimeMs + getMonotonicTimeMs(),
    getMonotonicTimeMs,
    setTimeout(callback, delayMs) {
      const timer = queue.addTimer(getMonotonicTimeMs() + delayMs, callback);
      if (timer === queue.getEarliestTimer()) {
        scheduleEarliestTimer();
      }
      return timer;
    },
    clearTimeout(timer) {
      if (timer) {
        queue.removeTimer(timer);
      }
    },
    /** Moves wall and monotonic time ahead. Each timer that becomes due fires once. */
    skipTime(durationMs) {
      originMs -= durationMs;
      scheduleEarliestTimer();
    },
    /** Stops time for the rest of this clock's life. */
    pauseTime() {
      pausedAtMs ??= performance.now();
    },
  };
}
