export const STOP_ACTION_ID = 'stop';

/**
 * Converts Notifee's presses into `buzz_pressed` and `stop_pressed` events, and queues them while
 * there is no listener. Call it while the entry file runs: Android can start the process only to
 * deliver a press.
 */
export function createNotificationEvents({notifeeLibrary, platform}) {
  const {default: notifee, EventType} = notifeeLibrary;
  const listeners = new Set();
  const queuedEvents = [];
  let lastBuzzKey = null;

  function emitEvent(event) {
    if (listeners.size === 0) {
      queuedEvents.push(event);
    }
    listeners.forEach(listener => listener(event));
  }

  function handleNotificationPress(notification) {
    const {peerId, shownAt} = notification?.data ?? {};
    // The press that launches the app can arrive as an event and as the initial notification.
    const buzzKey = `${peerId}:${shownAt}`;
    if (peerId && buzzKey !== lastBuzzKey) {
      lastBuzzKey = buzzKey;
      emitEvent({type: 'buzz_pressed', peerId});
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handleNotificationPress(detail.notification);
    } else if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction.id === STOP_ACTION_ID
    ) {
      emitEvent({type: 'stop_pressed'});
    }
  }

  async function handleInitialNotification() {
    const initialNotification = await notifee
      .getInitialNotification()
      .catch(() => null);
    // Without `pressAction` it is an old intent, which Android replays from the recent apps list.
    if (initialNotification?.pressAction) {
      handleNotificationPress(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // On iOS the launching press always arrives as an event.
  if (platform === 'android') {
    handleInitialNotification();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      // Deferred, so that `listener` never runs before its caller has the unsubscribe function.
      Promise.resolve().then(() => queuedEvents.splice(0).forEach(emitEvent));
      return () => listeners.delete(listener);
    },
  };
}
