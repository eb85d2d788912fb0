import {RadioError} from '../../domain/radio';

/** A rejection handler for a call whose failure leaves nothing to do. */
export function ignoreError() {}

/** Returns `{promise, resolve, reject}`. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, {resolve, reject});
  });
  return deferred;
}

/** Returns `enqueue(task)`, which runs `task` after every earlier task has settled. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(ignoreError);
    return result;
  };
}

/**
 * Makes a sequence of native calls cancellable. `run(task)` resolves the task's result. It rejects
 * with a `RadioError` of `errorCode` if the task fails or `cancel()` comes first, and starts no
 * task after `cancel()`. The native error is dropped, because it can hold a device address.
 */
export function createCancellationScope(errorCode) {
  const pendingResults = new Set();
  let isCancelled = false;

  async function run(task) {
    if (isCancelled) {
      throw new RadioError(errorCode);
    }
    const result = createDeferred();
    pendingResults.add(result);
    try {
      Promise.resolve(task()).then(result.resolve, result.reject);
      return await result.promise;
    } catch {
      throw new RadioError(errorCode);
    } finally {
      pendingResults.delete(result);
    }
  }

  function cancel() {
    isCancelled = true;
    pendingResults.forEach(result => result.reject());
  }

  return {run, cancel, isCancelled: () => isCancelled};
}
