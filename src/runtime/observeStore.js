import {shallowEqual} from 'react-redux';

/**
 * Calls `onChange(value)` now, and whenever `selectValue(state)` changes by shallow comparison.
 * `onChange` may return a cleanup function, which runs before its next call.
 * Returns the function that runs the last cleanup and unsubscribes.
 */
export function observeStore(store, selectValue, onChange) {
  let value;
  let cleanUp;
  let isNotifying = false;
  let hasValue = false;

  function notifyOfChanges() {
    // `onChange` may dispatch. The loop picks up that change after `onChange` has returned.
    if (isNotifying) {
      return;
    }
    isNotifying = true;
    try {
      let nextValue = selectValue(store.getState());
      while (!hasValue || !shallowEqual(nextValue, value)) {
        hasValue = true;
        value = nextValue;
        cleanUp?.();
        cleanUp = onChange(value);
        nextValue = selectValue(store.getState());
      }
    } finally {
      isNotifying = false;
    }
  }

  const unsubscribe = store.subscribe(notifyOfChanges);
  notifyOfChanges();
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
