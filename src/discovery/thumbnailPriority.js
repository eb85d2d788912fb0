import {compareBySignal, getSignalStrength} from './signal';
import {
  IDLE_THUMBNAIL_DELAY_MS,
  MAX_PRIORITY_THUMBNAIL_COUNT,
  NEAREST_THUMBNAIL_COUNT,
} from './tuning';

/** Returns the weakest signal among the `NEAREST_THUMBNAIL_COUNT` strongest of `allPeers`. */
function getNearestThreshold(allPeers) {
  const strengths = new Float64Array(
    allPeers.map(peer => getSignalStrength(peer.sighting)),
  ).sort();
  return strengths[Math.max(0, strengths.length - NEAREST_THUMBNAIL_COUNT)];
}

/**
 * Returns `listMissingThumbnails()`, which returns `{urgentPeers, idlePeers, isComplete}`.
 * `urgentPeers` holds the peers that the application names, then the nearest. The others become
 * `idlePeers` after a delay that leaves the links to summaries while a room is being listed.
 */
export function createThumbnailPriority({clock, peers, getPriorityPeerIds}) {
  return function listMissingThumbnails() {
    const allPeers = peers.listPeers();
    const missingPeers = allPeers.filter(peer => peer.needsThumbnail);
    if (missingPeers.length === 0) {
      return {urgentPeers: [], idlePeers: [], isComplete: true};
    }
    const namedPeers = getPriorityPeerIds()
      .map(peers.findPeer)
      .filter(peer => peer?.needsThumbnail)
      .slice(0, MAX_PRIORITY_THUMBNAIL_COUNT);
    const threshold = getNearestThreshold(allPeers);
    const nearestPeers = missingPeers
      .filter(peer => getSignalStrength(peer.sighting) >= threshold)
      .sort((peer, other) => compareBySignal(peer.sighting, other.sighting));
    const urgentPeers = new Set([...namedPeers, ...nearestPeers]);
    const idleSinceMs = clock.getMonotonicTimeMs() - IDLE_THUMBNAIL_DELAY_MS;
    return {
      urgentPeers: [...urgentPeers],
      idlePeers: missingPeers.filter(
        peer => peer.listedAt <= idleSinceMs && !urgentPeers.has(peer),
      ),
      isComplete: false,
    };
  };
}
