import {decodeBase64} from '../../../../src/domain/bytes';
import {getChunkSize} from '../../../../src/domain/radio';

const PACKET_DELAY_MS = 5;
/** Android keeps a link open for this long after its last client disconnects. */
const ANDROID_LINGER_MS = 1000;

/**
 * The physical link from the phone `central` to the advertisement `handle` of the phone
 * `peripheral`. `client` is the ble-plx connection that uses it, or null while the link lingers.
 */
export function createGattLink(room, {central, peripheral, handle}) {
  const timers = new Set();
  let lingerTimer = null;
  let busyUntilMs = 0;

  const link = {
    central,
    peripheral,
    handle,
    // The server sees another address than the one that the central advertises.
    centralId: room.createAddress(),
    mtu: 23,
    isSubscribed: false,
    client: null,

    /** Calls `onArrival` after every earlier packet has arrived, unless the link ends first. */
    transmit(onArrival) {
      const nowMs = room.clock.getMonotonicTimeMs();
      busyUntilMs = Math.max(busyUntilMs, nowMs) + PACKET_DELAY_MS;
      const timer = room.clock.setTimeout(() => {
        timers.delete(timer);
        onArrival();
      }, busyUntilMs - nowMs);
      timers.add(timer);
    },

    /** Returns whether the base64 `value` fits one packet. The stacks drop one that does not. */
    canCarry: value => decodeBase64(value).length <= getChunkSize(link.mtu),

    negotiateMtu(requestedMtu) {
      link.mtu = Math.min(requestedMtu, central.mtu, peripheral.mtu);
    },

    attachClient(client) {
      room.clock.clearTimeout(lingerTimer);
      link.client = client;
    },

    detachClient() {
      link.client = null;
      const delayMs =
        central.platform === 'android' ? ANDROID_LINGER_MS : PACKET_DELAY_MS;
      lingerTimer = room.clock.setTimeout(link.end, delayMs);
    },

    end() {
      [lingerTimer, ...timers].forEach(timer => room.clock.clearTimeout(timer));
      room.links.delete(link);
      link.client?.handleDisconnect();
      peripheral.server?.handleUnsubscribe(link);
    },
  };
  room.links.add(link);
  return link;
}
