/** Returns a view of `clock` whose `dispose()` cancels its timers and ignores later ones. */
export function createTimerScope(clock) {
  const handles = new Set();
  let isDisposed = false;

  return {
    getTimeMs: () => clock.getTimeMs(),
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),

    setTimeout(callback, delayMs) {
      if (isDisposed) {
        return null;
      }
      const handle = clock.setTimeout(() => {
        handles.delete(handle);
        callback();
      }, delayMs);
      handles.add(handle);
      return handle;
    },

    clearTimeout(handle) {
      handles.delete(handle);
      clock.clearTimeout(handle);
    },

    dispose() {
      isDisposed = true;
      handles.forEach(handle => clock.clearTimeout(handle));
      handles.clear();
    },
  };
}
