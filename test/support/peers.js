import {peersChanged, selectPeersById} from '../../src/redux/radar/radarSlice';

/** Long enough for phones on the reliable medium to list each other, with photos. */
export const DISCOVERY_MS = 5000;

export const OUT_OF_RANGE_POSITION = {x: 1000, y: 0};

/** Returns the peer named `username` that is in range of `phone`, or undefined. */
export function findPeer(phone, username) {
  return Object.values(phone.select(selectPeersById)).find(
    peer => peer.card.username === username,
  );
}

/** Returns a person that no engine has seen. `index` makes the identity and the username unique. */
export function buildPerson(index, cardOverrides = {}) {
  const id = index.toString(16).padStart(8, '0');
  return {
    peerId: id.repeat(4),
    sequenceNumber: 1,
    thumbnailHash: cardOverrides.thumb ? id.repeat(8) : null,
    card: {
      ephemeralId: id,
      username: `person_${index}`,
      interests: ['jazz'],
      fields: [],
      thumb: null,
      ...cardOverrides,
    },
  };
}

/** Returns `buildPerson(index, cardOverrides)` as the engine would report it at `lastSeenAt`. */
export function buildPeer(index, lastSeenAt, cardOverrides) {
  return {
    ...buildPerson(index, cardOverrides),
    rssi: -60,
    band: 'near',
    lastSeenAt,
    isConnectable: true,
  };
}

/** Puts `buildPeer(index, ...)` on the radar of `phone` without a radio, and returns it. */
export function addPeer(phone, index, cardOverrides) {
  const peer = buildPeer(index, phone.clock.getTimeMs(), cardOverrides);
  phone.dispatch(peersChanged({updatedPeers: [peer], removedPeerIds: []}));
  return peer;
}

/** Starts two phones that have listed each other. `peerId` is the second one's. */
export async function addPhonePair(
  simulation,
  options = {},
  otherOptions = {},
) {
  const phone = await simulation.addPhone(options);
  const other = await simulation.addPhone({
    username: 'mara_k',
    ...otherOptions,
  });
  await simulation.advance(DISCOVERY_MS);
  const [peerId] = Object.keys(phone.select(selectPeersById));
  return {phone, other, peerId};
}

/** Returns what `receiveBuzz` takes, from `buildPerson(index)`. */
export function buildIncomingBuzz(index, overrides = {}) {
  return {
    person: buildPerson(index),
    senderTag: `tag_${index}`,
    text: 'Hi from row 3!',
    ...overrides,
  };
}
