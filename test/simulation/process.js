/**
 * Runs the generator object `steps`, which yields delays in milliseconds, and passes its return
 * value to `onComplete`. Returns the function that cancels it; `finally` blocks still run.
 */
export function startProcess(clock, steps, onComplete) {
  let timer = null;

  function runStep() {
    const {value, done} = steps.next();
    if (done) {
      onComplete(value);
    } else {
      timer = clock.setTimeout(runStep, value);
    }
  }

  runStep();
  return function cancelProcess() {
    clock.clearTimeout(timer);
    steps.return();
  };
}
