import {Worker} from 'node:worker_threads';

const HANG_TIMEOUT_MS = 60000;

// Runs on its own thread, because a loop that never ends also blocks the main thread's timers.
const WORKER_SOURCE = `
  const {workerData: caseIndex} = require('node:worker_threads');
  let lastIndex = -1;
  setInterval(() => {
    if (caseIndex[0] === lastIndex) {
      require('node:fs').writeSync(2, 'Case ' + lastIndex + ' did not end\\n');
      process.kill(process.pid, 'SIGKILL');
    }
    lastIndex = caseIndex[0];
  }, ${HANG_TIMEOUT_MS});
`;

/** Returns `reportCase(index)`. Kills this process if `index` stays equal for `HANG_TIMEOUT_MS`. */
export function startWatchdog() {
  const caseIndex = new Uint32Array(new SharedArrayBuffer(4));
  new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: caseIndex,
  }).unref();
  return index => Atomics.store(caseIndex, 0, index);
}
