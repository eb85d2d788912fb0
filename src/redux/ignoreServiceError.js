/** Rejection handler for a call to the operating system that the app works on without. */
export function ignoreServiceError() {}
