import {compareBySignal} from './signal';
import {
  IDLE_THUMBNAIL_DELAY_MS,
  MAX_PRIORITY_THUMBNAIL_COUNT,
  NEAREST_THUMBNAIL_COUNT,
} from './tuning';

/** Orders the peers whose thumbnail is missing. */
export function createThumbnailPriority({clock, peers, getPriorityPeerIds}) {
  /**
   * Returns `{urgentPeers, idlePeers, isComplete}`. `urgentPeers` holds the peers that the
   * application names, then the nearest. The others become `idlePeers` after a delay that leaves
   * the links to summaries while a room is being listed.
   */
  return function listMissingThumbnails() {
    const allPeers = peers.listPeers();
    if (!allPeers.some(peer => peer.needsThumbnail)) {
      return {urgentPeers: [], idlePeers: [], isComplete: true};
    }
    allPeers.sort((peer, other) =>
      compareBySignal(peer.sighting, other.sighting),
    );
    const priorityPeers = new Set([
      ...getPriorityPeerIds()
        .map(peers.findPeer)
        .filter(peer => peer?.needsThumbnail)
        .slice(0, MAX_PRIORITY_THUMBNAIL_COUNT),
      ...allPeers.slice(0, NEAREST_THUMBNAIL_COUNT),
    ]);
    const nowMs = clock.getMonotonicTimeMs();
    const isFetchable = peer =>
      peer.needsThumbnail && !peer.isFetchingThumbnail;
    return {
      urgentPeers: [...priorityPeers].filter(isFetchable),
      idlePeers: allPeers.filter(
        peer =>
          isFetchable(peer) &&
          !priorityPeers.has(peer) &&
          nowMs - peer.listedAt >= IDLE_THUMBNAIL_DELAY_MS,
      ),
      isComplete: false,
    };
  };
}
