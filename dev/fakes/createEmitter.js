/** Returns a listener set. `subscribe(listener)` returns the unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** Returns an emitter that queues events while it has no listener and delivers them after `subscribe`. */
export function createQueuedEmitter() {
  const emitter = createEmitter();
  const queuedEvents = [];

  function flushQueue() {
    while (emitter.hasListeners() && queuedEvents.length > 0) {
      emitter.emit(queuedEvents.shift());
    }
  }

  return {
    subscribe(listener) {
      Promise.resolve().then(flushQueue);
      return emitter.subscribe(listener);
    },
    emit(event) {
      queuedEvents.push(event);
      flushQueue();
    },
  };
}
