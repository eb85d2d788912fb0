import {createEmitter} from './createEmitter';

/** Returns a boolean that starts true and notifies its listeners of each change. */
function createObservableFlag() {
  const changes = createEmitter();
  let value = true;

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}

export function createFakeConnectivity() {
  const {getValue, setValue, subscribe} = createObservableFlag();
  return {
    isOnline: async () => getValue(),
    subscribe,
    controls: {setOnline: setValue},
  };
}

export function createFakeAppLifecycle() {
  const {getValue, setValue, subscribe} = createObservableFlag();
  return {
    isForeground: getValue,
    subscribe,
    controls: {setForeground: setValue},
  };
}
