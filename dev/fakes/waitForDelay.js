/** Resolves after `delayMs` on `clock`. A delay of 0 uses no timer. */
export async function waitForDelay(clock, delayMs) {
  if (delayMs > 0) {
    await new Promise(resolve => clock.setTimeout(resolve, delayMs));
  }
}
