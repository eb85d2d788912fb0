import {shallowEqual} from 'react-redux';

export const DIAL_SIZE = 212;

/** The dial, and the avatars that overhang its outer ring. */
export const DIAL_AREA_HEIGHT = DIAL_SIZE + 32;

const SLOTS_PER_RING = 5;
const SLOT_ANGLE_DEGREES = 360 / SLOTS_PER_RING;
const MAX_JITTER_DEGREES = 6;

// The middle ring is turned by half a slot, so no two avatars can touch.
const RINGS = {
  near: {radiusRatio: 0.48, size: 40, firstAngleDegrees: 56},
  medium: {radiusRatio: 0.74, size: 34, firstAngleDegrees: 92},
  far: {radiusRatio: 1, size: 28, firstAngleDegrees: 56},
};

/** `peerId` is a hash in hex, so its first digits are evenly spread. */
function getSeed(peerId) {
  return parseInt(peerId.slice(0, 6), 16);
}

function findFreeSlot(ringMarkers, peerId) {
  return Array.from(
    {length: SLOTS_PER_RING},
    (_, index) => (getSeed(peerId) + index) % SLOTS_PER_RING,
  ).find(slot => ringMarkers.every(marker => marker.slot !== slot));
}

function assignRingSlots(previousMarkers, peers, band) {
  const peerIds = peers
    .filter(peer => peer.band === band)
    .map(peer => peer.peerId);
  const markers = previousMarkers.filter(
    marker => marker.band === band && peerIds.includes(marker.peerId),
  );
  for (const peerId of peerIds) {
    if (markers.length === SLOTS_PER_RING) {
      break;
    }
    if (markers.every(marker => marker.peerId !== peerId)) {
      markers.push({peerId, band, slot: findFreeSlot(markers, peerId)});
    }
  }
  return markers;
}

/**
 * Returns the `{peerId, band, slot}` of each of `peers` that fits on the dial. An entry of
 * `previousMarkers` keeps its slot while its peer stays in that band, and free slots go to the
 * first of `peers`. Returns `previousMarkers` itself when nothing changed.
 */
export function assignDialSlots(previousMarkers, peers) {
  const markers = Object.keys(RINGS).flatMap(band =>
    assignRingSlots(previousMarkers, peers, band),
  );
  return shallowEqual(markers, previousMarkers) ? previousMarkers : markers;
}

/** Returns the props of a `RadarMarker`. The angle is arbitrary: Bluetooth gives no direction. */
export function getMarkerPosition({peerId, band, slot}) {
  const {radiusRatio, size, firstAngleDegrees} = RINGS[band];
  const jitterDegrees =
    (getSeed(peerId) % (2 * MAX_JITTER_DEGREES + 1)) - MAX_JITTER_DEGREES;
  return {
    radiusRatio,
    size,
    angleDegrees: firstAngleDegrees + slot * SLOT_ANGLE_DEGREES + jitterDegrees,
  };
}
