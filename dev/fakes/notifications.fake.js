import {createQueuedEmitter} from './createEmitter';

/** A notification replaces the displayed one of the same kind and, for a buzz, the same `peerId`. */
export function createFakeNotifications() {
  const events = createQueuedEmitter();
  let displayed = [];

  function removeNotification(kind, peerId) {
    displayed = displayed.filter(
      notification =>
        notification.kind !== kind || notification.peerId !== peerId,
    );
  }

  function showNotification(kind, content) {
    removeNotification(kind, content.peerId);
    displayed = [...displayed, {kind, ...content}];
  }

  return {
    showBuzz: async content => showNotification('buzz', content),
    showRadarStatus: async content => showNotification('radar_status', content),
    showRadarStopped: async content =>
      showNotification('radar_stopped', content),
    cancelRadarStatus: async () => removeNotification('radar_status'),
    async cancelAll() {
      displayed = [];
    },
    subscribe: events.subscribe,
    controls: {
      getDisplayed: () => displayed,
      emit(event) {
        if (event.type === 'buzz_pressed') {
          removeNotification('buzz', event.peerId);
        }
        events.emit(event);
      },
    },
  };
}
