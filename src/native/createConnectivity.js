/** An unknown state (null) counts as online, so that it never blocks an attempt. */
function isStateOnline(state) {
  return state.isConnected !== false;
}

/** Creates the `connectivity` service from @react-native-community/netinfo. */
export function createConnectivity({NetInfo}) {
  // By default NetInfo requests a Google URL every minute on iOS. `configure` also removes all
  // listeners, so this must be the library's first use.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isOnline: () => NetInfo.fetch().then(isStateOnline, () => true),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isStateOnline(state))),
  };
}
