import {createLink} from './connection';
import {CLOSE_MARKER, START_MARKER} from './gatt';
import {NativeEvent} from './nativeEvents';
import {createDeferred, createTaskQueue, ignoreError} from './promises';

/**
 * Turns the writes and notifications of `BlePeripheral`'s GATT server into connections.
 * `onConnection(connection)` runs for each one that a central starts.
 */
export function createIncomingConnections({
  blePeripheral,
  peripheralEvents,
  onConnection,
}) {
  const centralsById = new Map();
  let retrySignal = createDeferred();

  function retryNotifications() {
    retrySignal.resolve();
    retrySignal = createDeferred();
  }

  /**
   * Sends `value` unless `central.link` stops being `link` first. Android allows one notification
   * in flight per central. iOS refuses one while its queue is full.
   */
  function notify(central, link, value) {
    return central.enqueue(async () => {
      while (
        centralsById.get(central.id) === central &&
        central.link === link
      ) {
        // Read before the call, because the ready event can overtake the refusal.
        const retry = retrySignal.promise;
        if (await blePeripheral.sendNotification(central.id, value)) {
          return;
        }
        await retry;
      }
    });
  }

  /** Queues at most one marker, however fast a central starts connections. */
  async function notifyClose(central) {
    if (!central.isClosePending) {
      central.isClosePending = true;
      await notify(central, null, CLOSE_MARKER).catch(ignoreError);
      central.isClosePending = false;
    }
  }

  function startConnection(centralId, mtu) {
    const central = centralsById.get(centralId) ?? {
      id: centralId,
      enqueue: createTaskQueue(),
      link: null,
      isClosePending: false,
    };
    const link = createLink({
      establish: () => mtu,
      transmit: value => notify(central, link, value),
      release() {
        if (central.link === link) {
          central.link = null;
          notifyClose(central);
        }
      },
    });
    const replacedLink = central.link;
    central.link = link;
    centralsById.set(centralId, central);
    replacedLink?.abort();
    onConnection(link.connection);
  }

  function removeCentral(centralId) {
    const link = centralsById.get(centralId)?.link;
    centralsById.delete(centralId);
    link?.abort();
    retryNotifications();
  }

  peripheralEvents.addListener(NativeEvent.WRITE, ({centralId, value, mtu}) => {
    if (value === START_MARKER) {
      startConnection(centralId, mtu);
    } else if (value) {
      centralsById.get(centralId)?.link?.receive(value);
    }
  });
  peripheralEvents.addListener(NativeEvent.UNSUBSCRIBE, ({centralId}) =>
    removeCentral(centralId),
  );
  peripheralEvents.addListener(NativeEvent.READY_TO_NOTIFY, retryNotifications);

  return {
    /** Ends every connection at once, and resolves when each central has been told. */
    closeAll() {
      const centrals = [...centralsById.values()];
      centrals.forEach(central => central.link?.abort());
      return Promise.all(centrals.map(central => central.enqueue(() => {})));
    },
    /** Ends every connection without a notification, for a server that no longer exists. */
    discardAll() {
      [...centralsById.keys()].forEach(removeCentral);
    },
    hasOpenConnection: () =>
      [...centralsById.values()].some(central => central.link),
  };
}
