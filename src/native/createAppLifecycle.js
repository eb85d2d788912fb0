/** The iOS state 'inactive' (a system dialog, Control Centre) counts as foreground. */
function isForegroundState(state) {
  return state !== 'background';
}

/** Creates the `appLifecycle` service from React Native's `AppState`. */
export function createAppLifecycle({AppState}) {
  const isForeground = () => isForegroundState(AppState.currentState);

  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) !== wasForeground) {
          wasForeground = !wasForeground;
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
