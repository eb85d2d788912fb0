/** Calls `callback` after `delayMs`. Returns the function that cancels the call. */
export function startTimeout(clock, callback, delayMs) {
  const handle = clock.setTimeout(callback, delayMs);
  return () => clock.clearTimeout(handle);
}

/** Calls `callback` every `intervalMs`. Returns the function that stops the calls. */
export function startInterval(clock, callback, intervalMs) {
  let handle = clock.setTimeout(handleTimeout, intervalMs);

  function handleTimeout() {
    handle = clock.setTimeout(handleTimeout, intervalMs);
    callback();
  }

  return () => clock.clearTimeout(handle);
}
