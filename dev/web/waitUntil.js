const POLL_INTERVAL_MS = 50;

/** Resolves the first truthy result of `getValue`, or null after `timeoutMs` of real time. */
export async function waitUntil(getValue, timeoutMs) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}
