/**
 * A card is what one person shows to another:
 * `{ephemeralId, username, interests, fields: [{type, value}], thumb}`.
 * `thumb` is a base64 JPEG, or null when there is no photo or it has not arrived.
 *
 * A person is a received card with its verified envelope:
 * `{peerId, card, sequenceNumber, thumbnailHash}`.
 */

export const CARD_VERSION = 1;

/**
 * Returns the card of `profile`, without `ephemeralId`, which the engine assigns.
 * This allow-list is the only path from a profile to the radio.
 */
export function buildCard(profile) {
  return {
    username: profile.username,
    interests: profile.interests,
    fields: profile.fields
      .filter(field => field.visible)
      .map(({type, value}) => ({type, value})),
    thumb: profile.photoThumb,
  };
}

/** Returns the wire form of `card`. It has no `th` key when `card.thumb` is null. */
export function toWireCard(card) {
  return {
    v: CARD_VERSION,
    eid: card.ephemeralId,
    u: card.username,
    i: card.interests,
    f: card.fields.map(({type, value}) => ({t: type, v: value})),
    ...(card.thumb && {th: card.thumb}),
  };
}

/** Inverse of `toWireCard`. Does not validate `wireCard`. */
export function fromWireCard(wireCard) {
  return {
    ephemeralId: wireCard.eid,
    username: wireCard.u,
    interests: wireCard.i,
    fields: wireCard.f.map(({t, v}) => ({type: t, value: v})),
    thumb: wireCard.th ?? null,
  };
}

/** Returns the image URI of the base64 JPEG `thumb`, or null when `thumb` is null. */
export function getThumbnailUri(thumb) {
  return thumb ? `data:image/jpeg;base64,${thumb}` : null;
}
