/** `NativeEventEmitter`, whose events reach JavaScript after the native call that caused them. */
export function createEventEmitter() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    async emit(eventName, event) {
      await null;
      [...subscriptions]
        .filter(subscription => subscription.eventName === eventName)
        .forEach(subscription => subscription.listener(event));
    },
    removeAllListeners: () => subscriptions.clear(),
    getListenerCount: () => subscriptions.size,
  };
}

/** A rejection of a native module's promise. */
export function createNativeError(code) {
  return Object.assign(new Error(`The native call failed with ${code}`), {
    code,
  });
}
