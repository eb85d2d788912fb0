const SUFFIX_LENGTH = 4;

/** Returns the person part of a peer, encounter, contact or buzz. */
export function getPerson({peerId, card, sequenceNumber, thumbnailHash}) {
  return {peerId, card, sequenceNumber, thumbnailHash};
}

/**
 * Returns the person to store when `received` arrives for the already `stored` one.
 * An older card never replaces a newer one, and an unchanged photo is kept.
 */
export function mergePerson(stored, received) {
  if (received.sequenceNumber < stored.sequenceNumber) {
    return getPerson(stored);
  }
  const hasSamePhoto = received.thumbnailHash === stored.thumbnailHash;
  const thumb =
    received.card.thumb ?? (hasSamePhoto ? stored.card.thumb : null);
  return {...getPerson(received), card: {...received.card, thumb}};
}

/** Returns whether `person` has a photo that has not arrived. */
export function isPhotoPending(person) {
  return person.thumbnailHash !== null && person.card.thumb === null;
}

/** Returns a short suffix by `peerId` for each of `people` who shares a username with another. */
export function getNamesakeSuffixes(people) {
  const firstPeerIdByUsername = new Map();
  const suffixes = {};
  for (const {peerId, card} of people) {
    const username = card.username.toLowerCase();
    const firstPeerId = firstPeerIdByUsername.get(username) ?? peerId;
    firstPeerIdByUsername.set(username, firstPeerId);
    if (firstPeerId !== peerId) {
      suffixes[firstPeerId] = firstPeerId.slice(0, SUFFIX_LENGTH);
      suffixes[peerId] = peerId.slice(0, SUFFIX_LENGTH);
    }
  }
  return suffixes;
}
