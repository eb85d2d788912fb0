import {createTimerQueue} from '../../test/simulation/timerQueue';

const MAX_BROWSER_DELAY_MS = 2 ** 31 - 1;
// Timers run in batches, and the page renders between two batches.
const MAX_BATCH_DURATION_MS = 20;
// The clock does not catch up on a longer delay.
const MAX_LAG_MS = 1000;
const MAX_PROMISE_CHAIN_LENGTH = 50;

/** Lets pending promise chains advance without ending the task, which would start a frame. */
async function runPromiseContinuations() {
  for (let count = 0; count < MAX_PROMISE_CHAIN_LENGTH; count += 1) {
    await null;
  }
}

/**
 * Returns a clock that starts at `startTimeMs`, follows real time, and can skip ahead or pause.
 * It never passes a timer that has not run, so a busy page slows the simulation down rather than
 * causing timeouts in it.
 */
export function createPreviewClock(startTimeMs) {
  const queue = createTimerQueue();
  let originMs = performance.now();
  let nowMs = 0;
  let isPaused = false;
  let isBatchRunning = false;
  let browserTimer = null;

  function getRealTimeMs() {
    return Math.floor(performance.now() - originMs);
  }

  function getMonotonicTimeMs() {
    if (!isPaused && !isBatchRunning) {
      const limitMs = queue.getEarliestTimer()?.dueTimeMs ?? Infinity;
      nowMs = Math.max(nowMs, Math.min(getRealTimeMs(), Math.ceil(limitMs)));
    }
    return nowMs;
  }

  function scheduleBatch() {
    clearTimeout(browserTimer);
    const timer = queue.getEarliestTimer();
    if (timer && !isPaused) {
      const delayMs = timer.dueTimeMs - getRealTimeMs();
      browserTimer = setTimeout(
        runBatch,
        Math.min(Math.max(delayMs, 0), MAX_BROWSER_DELAY_MS),
      );
    }
  }

  async function runBatch() {
    const lagMs = getRealTimeMs() - getMonotonicTimeMs();
    originMs += Math.max(0, lagMs - MAX_LAG_MS);
    const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
    isBatchRunning = true;
    try {
      let timer = queue.getEarliestTimer();
      while (
        timer?.dueTimeMs <= getRealTimeMs() &&
        performance.now() < deadlineMs
      ) {
        queue.removeTimer(timer);
        nowMs = Math.max(nowMs, Math.ceil(timer.dueTimeMs));
        timer.callback();
        await runPromiseContinuations();
        timer = queue.getEarliestTimer();
      }
    } finally {
      isBatchRunning = false;
      scheduleBatch();
    }
  }

  return {
    getTimeMs: () => startTimeMs + getMonotonicTimeMs(),
    getMonotonicTimeMs,
    setTimeout(callback, delayMs) {
      const timer = queue.addTimer(getMonotonicTimeMs() + delayMs, callback);
      if (!isBatchRunning && timer === queue.getEarliestTimer()) {
        scheduleBatch();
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
      nowMs = getMonotonicTimeMs() + durationMs;
      originMs -= durationMs;
      scheduleBatch();
    },
    /** Stops time for the rest of this clock's life. */
    pauseTime() {
      isPaused = true;
      clearTimeout(browserTimer);
    },
  };
}
