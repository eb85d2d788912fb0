import {createEngine} from '../../../src/discovery/createEngine';
import {ScanMode} from '../../../src/domain/radio';
import {verifyEd25519Signature} from '../../../src/protocol/identity';
import {buildTestCard, getSecretKey} from '../../protocol/fixtures';
import {createMedium} from '../../simulation/medium';
import {RELIABLE_MODEL} from '../../simulation/models';
import {createPhoneClock} from '../../simulation/phoneClock';
import {createSeededRandom} from '../../simulation/seededRandom';
import {createVirtualClock} from '../../simulation/virtualClock';

/** Long enough for a few phones on the reliable medium to list each other, with photos. */
export const DISCOVERY_MS = 3000;
export const OUT_OF_RANGE_POSITION = {x: 1000, y: 0};

/** Returns a view of `clock` whose timers fire only at multiples of `tickMs`. */
function delayTimersToTicks(clock, tickMs) {
  return {
    ...clock,
    setTimeout(callback, delayMs) {
      const nowMs = clock.getMonotonicTimeMs();
      const tickCount = Math.floor((nowMs + delayMs) / tickMs) + 1;
      return clock.setTimeout(callback, tickCount * tickMs - nowMs);
    },
  };
}

/** Returns a running engine that records everything it reports. */
function createPhone(room, name, options) {
  const {position, mtu, platform, card, scanMode, tickMs, setUpRadio} = options;
  const radio = room.medium.addRadio({position, mtu, platform});
  const clock = createPhoneClock(room.clock);
  const peersById = new Map();
  let configuration = {
    secretKey: getSecretKey(name),
    sequenceNumber: 1,
    card: card ?? buildTestCard(name),
    installSecret: getSecretKey(`install:${name}`),
    scanMode: scanMode ?? ScanMode.FOREGROUND,
  };

  const engine = createEngine({
    radio: {
      ...radio,
      connect(handle, timeoutMs) {
        phone.connectTimesMs.push(clock.getMonotonicTimeMs());
        return radio.connect(handle, timeoutMs);
      },
      startAdvertising(advertisement) {
        phone.advertisedIds.push(advertisement.ephemeralId);
        return radio.startAdvertising(advertisement);
      },
    },
    clock: tickMs ? delayTimersToTicks(clock, tickMs) : clock,
    random: createSeededRandom(`phone:${name}:${room.phoneCount}`),
    verifySignature(signature, message, publicKey) {
      phone.verificationCount += 1;
      return verifyEd25519Signature(signature, message, publicKey);
    },
    onPeersChange(change) {
      phone.changes.push({...change, timeMs: clock.getMonotonicTimeMs()});
      change.updatedPeers.forEach(peer => peersById.set(peer.peerId, peer));
      change.removedPeerIds.forEach(peerId => peersById.delete(peerId));
    },
    onStatusChange: status => phone.statuses.push(status),
    onBuzz: buzz => phone.buzzes.push(buzz),
  });

  const phone = {
    engine,
    radio,
    clock,
    changes: [],
    statuses: [],
    buzzes: [],
    advertisedIds: [],
    connectTimesMs: [],
    verificationCount: 0,
    getEphemeralId: () => phone.advertisedIds.at(-1),
    listPeers: () => [...peersById.values()],
    listUsernames: () =>
      phone
        .listPeers()
        .map(peer => peer.card.username)
        .sort(),
    findPeer: username =>
      phone.listPeers().find(peer => peer.card.username === username),

    /** Configures the engine with the last configuration and `overrides`. */
    configure(overrides) {
      configuration = {...configuration, ...overrides};
      engine.configure(configuration);
    },

    /** Returns an object whose `status` is set when the buzz to `username` settles. */
    startBuzz(username, text = 'Hi from row 3!') {
      const result = {status: null};
      const {peerId} = phone.findPeer(username);
      engine.sendBuzz({peerId, text}).then(status => (result.status = status));
      return result;
    },
  };
  setUpRadio?.(radio.controls);
  phone.configure();
  return phone;
}

/** Returns a reliable medium on a virtual clock. `modelOverrides` adds delays and losses. */
export function createRoom(modelOverrides = {}) {
  const clock = createVirtualClock();
  const model = {...RELIABLE_MODEL, ...modelOverrides};
  const medium = createMedium({clock, model});
  const traffic = [];
  medium.subscribeToTraffic(packet => traffic.push(packet));

  const room = {
    clock,
    medium,
    traffic,
    phoneCount: 0,
    advance: clock.advance,

    /** `name` selects the key, and is the username unless `options.card` is given. */
    addPhone(name, options = {}) {
      room.phoneCount += 1;
      return createPhone(room, name, options);
    },

    /** Returns the bytes that crossed `channel`, in order. Omit `sender` to include all radios. */
    getSentBytes: (channel, sender) =>
      Buffer.concat(
        traffic
          .filter(packet => packet.channel === channel)
          .filter(packet => !sender || packet.sender === sender)
          .map(packet => packet.bytes),
      ),
  };
  return room;
}

/** Returns a room in which `alex` and `mara` have listed each other. */
export async function startPair({model, alexOptions, maraOptions} = {}) {
  const room = createRoom(model);
  const alex = room.addPhone('alex', alexOptions);
  const mara = room.addPhone('mara', maraOptions);
  await room.advance(DISCOVERY_MS);
  return {room, alex, mara};
}
