import {PEER_TIMEOUT_MS} from '../domain/limits';
import {createBoundedMap} from './boundedMap';
import {
  MAX_CACHED_THUMBNAIL_COUNT,
  MAX_PEER_COUNT,
  MAX_SEQUENCE_NUMBER_COUNT,
  MIN_EXPIRY_INTERVAL_MS,
} from './tuning';

/** Includes `peerId`, or anyone who announces a hash would obtain its photo from the cache. */
function getThumbnailKey({peerId, thumbnailHash}) {
  return `${peerId}:${thumbnailHash}`;
}

/**
 * Holds the listed peers by `peerId`. Each peer has the summary and the sighting of its current
 * ephemeral ID. `onUpdate(peer)` and `onRemove(peer)` run after each change.
 */
export function createPeerTable({clock, sightings, onUpdate, onRemove}) {
  const peers = new Map();
  // Both outlive a peer's row. A null thumbnail marks a hash whose bytes are not a valid JPEG.
  const sequenceNumbers = createBoundedMap(MAX_SEQUENCE_NUMBER_COUNT);
  const thumbnailCache = createBoundedMap(MAX_CACHED_THUMBNAIL_COUNT);
  let expiryTimer = null;

  function removePeer(peer) {
    peers.delete(peer.peerId);
    sightings.removeSighting(peer.sighting);
    onRemove(peer);
  }

  function findLeastRecentPeer() {
    return [...peers.values()].reduce((peer, other) =>
      other.sighting.lastSeenAt < peer.sighting.lastSeenAt ? other : peer,
    );
  }

  function getRemainingLifetimeMs({sighting}) {
    return sighting.lastSeenAt + PEER_TIMEOUT_MS - clock.getMonotonicTimeMs();
  }

  function removeExpiredPeers() {
    expiryTimer = null;
    for (const peer of peers.values()) {
      if (getRemainingLifetimeMs(peer) <= 0) {
        removePeer(peer);
      }
    }
    scheduleExpiry();
  }

  function scheduleExpiry() {
    if (expiryTimer === null && peers.size > 0) {
      const delayMs = getRemainingLifetimeMs(findLeastRecentPeer());
      expiryTimer = clock.setTimeout(
        removeExpiredPeers,
        Math.max(delayMs, MIN_EXPIRY_INTERVAL_MS),
      );
    }
  }

  function addPeer(summary, sighting) {
    if (peers.size >= MAX_PEER_COUNT) {
      removePeer(findLeastRecentPeer());
    }
    const peer = {
      peerId: summary.peerId,
      summary,
      // Whether `summary` replaced one with the same sequence number.
      isRotation: false,
      sighting,
      card: summary.card,
      listedAt: clock.getMonotonicTimeMs(),
      needsThumbnail: summary.thumbnailHash !== null,
      // The session that is fetching the thumbnail.
      thumbnailSession: null,
      // Owned by the peer publisher.
      report: null,
    };
    peers.set(peer.peerId, peer);
    scheduleExpiry();
    return peer;
  }

  function replaceSummary(peer, summary, sighting) {
    if (sighting !== peer.sighting) {
      sighting.rssi = peer.sighting.rssi ?? sighting.rssi;
      sightings.removeSighting(peer.sighting);
      peer.sighting = sighting;
    }
    const isSamePhoto = summary.thumbnailHash === peer.summary.thumbnailHash;
    peer.card = {...summary.card, thumb: isSamePhoto ? peer.card.thumb : null};
    if (!isSamePhoto) {
      peer.needsThumbnail = summary.thumbnailHash !== null;
    }
    peer.isRotation = summary.sequenceNumber === peer.summary.sequenceNumber;
    peer.summary = summary;
  }

  function applyCachedThumbnail(peer) {
    const thumb = thumbnailCache.get(getThumbnailKey(peer.summary));
    if (peer.needsThumbnail && thumb !== undefined) {
      peer.needsThumbnail = false;
      peer.card = {...peer.card, thumb};
    }
  }

  function isOutdated(summary) {
    return summary.sequenceNumber < (sequenceNumbers.get(summary.peerId) ?? 0);
  }

  /**
   * Rotation keeps the sequence number, and a phone advertises one ID at a time. So a new ID is not
   * the successor of an ID that has been heard since.
   */
  function isEarlierRotation(summary, sighting) {
    const peer = peers.get(summary.peerId);
    return (
      summary.sequenceNumber === peer?.summary.sequenceNumber &&
      sighting !== peer.sighting &&
      sighting.firstSeenAt < peer.sighting.identifiedAt
    );
  }

  function listSummary(summary, sighting) {
    if (isOutdated(summary) || isEarlierRotation(summary, sighting)) {
      if (!sighting.peer) {
        sightings.removeSighting(sighting);
      }
      return;
    }
    sequenceNumbers.set(summary.peerId, summary.sequenceNumber);
    let peer = peers.get(summary.peerId);
    if (!peer) {
      peer = addPeer(summary, sighting);
    } else if (
      sighting !== peer.sighting ||
      summary.sequenceNumber > peer.summary.sequenceNumber
    ) {
      replaceSummary(peer, summary, sighting);
    }
    sightings.resolveSighting(sighting, peer);
    applyCachedThumbnail(peer);
    onUpdate(peer);
  }

  return {
    isOutdated,
    findPeer: peerId => peers.get(peerId),
    listPeers: () => [...peers.values()],

    /**
     * Lists the verified `summary` if its ID has been sighted and it is the newest of its key.
     * If another key already holds the ID, only a summary `isFromAdvertiser` replaces that key.
     */
    acceptSummary(summary, isFromAdvertiser) {
      const sighting = sightings.findSighting(summary.ephemeralId);
      if (!sighting) {
        return;
      }
      const claimant = sighting.peer;
      if (claimant && claimant.peerId !== summary.peerId) {
        if (!isFromAdvertiser) {
          sighting.isDisputed = !sighting.isConfirmed;
          onUpdate(claimant);
          return;
        }
        sighting.peer = null;
        peers.delete(claimant.peerId);
        onRemove(claimant);
      }
      if (isFromAdvertiser) {
        sighting.isDisputed = false;
        sighting.isConfirmed = true;
      }
      listSummary(summary, sighting);
    },

    /** `thumb` is the base64 JPEG that `peer` announces, or null if that JPEG is invalid. */
    setThumbnail(peer, thumb) {
      thumbnailCache.set(getThumbnailKey(peer.summary), thumb);
      applyCachedThumbnail(peer);
      onUpdate(peer);
    },
  };
}
