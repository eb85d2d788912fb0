import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {encodeUtf8} from './bytes';

function hashUsername(username) {
  return bytesToHex(sha256(encodeUtf8(username.toLowerCase())));
}

/** Returns the block record for `person`. `senderTag` is null until they have buzzed. */
export function createBlock(person, senderTag, nowMs) {
  return {
    peerId: person.peerId,
    ephemeralId: person.card.ephemeralId,
    usernameHash: hashUsername(person.card.username),
    photoHash: person.thumbnailHash,
    displayName: person.card.username,
    senderTag,
    at: nowMs,
  };
}

function matchesBlock(block, person) {
  const hasSameSenderTag =
    block.senderTag !== null && block.senderTag === person.senderTag;
  const hasSamePhoto =
    block.photoHash !== null && block.photoHash === person.thumbnailHash;
  return (
    block.peerId === person.peerId ||
    hasSameSenderTag ||
    (hasSamePhoto && block.usernameHash === hashUsername(person.card.username))
  );
}

/**
 * Returns the entry of `blocks` that matches `person`, or undefined. `person.senderTag` is set
 * only on buzzes. A username alone never matches, so a namesake is not blocked.
 */
export function findBlock(blocks, person) {
  return blocks.find(block => matchesBlock(block, person));
}

/** Returns the entries of `people` that match none of `blocks`. */
export function excludeBlocked(people, blocks) {
  return people.filter(person => !findBlock(blocks, person));
}
