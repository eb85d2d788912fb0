export const URGENT_PRIORITY = Infinity;

/**
 * Runs expensive work one task per timer callback, so that input and rendering run in between.
 * Tasks that remain when the timers of `clock` are disposed never settle.
 */
export function createTaskQueue(clock) {
  // Sorted by descending priority, then by insertion.
  const tasks = [];
  let isRunning = false;

  async function runNextTask() {
    const {run, resolve, reject} = tasks.shift();
    try {
      resolve(await run());
    } catch (error) {
      reject(error);
    }
    isRunning = false;
    scheduleNextTask();
  }

  function scheduleNextTask() {
    if (!isRunning && tasks.length > 0) {
      isRunning = true;
      clock.setTimeout(runNextTask, 0);
    }
  }

  return {
    /** Resolves the result of `run()`. A task with a higher `priority` runs earlier. */
    runTask(priority, run) {
      return new Promise((resolve, reject) => {
        const index = tasks.findIndex(task => task.priority < priority);
        const task = {priority, run, resolve, reject};
        tasks.splice(index < 0 ? tasks.length : index, 0, task);
        scheduleNextTask();
      });
    },
  };
}
