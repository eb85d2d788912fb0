import {getSignalBand} from './signal';
import {LAST_SEEN_REPORT_INTERVAL_MS, PEER_REPORT_INTERVAL_MS} from './tuning';

/** Returns the person, as defined in `src/domain/card.js`, of `summary` and `card`. */
export function toPerson({summary, card}) {
  const {peerId, sequenceNumber, thumbnailHash} = summary;
  return {peerId, card, sequenceNumber, thumbnailHash};
}

function differsFromReport({report, card, sighting}) {
  return (
    report === null ||
    report.card !== card ||
    report.isConnectable !== (sighting.handle !== null) ||
    sighting.lastSeenAt - report.lastSeenAt >= LAST_SEEN_REPORT_INTERVAL_MS ||
    report.band !== getSignalBand(sighting.rssi, report.band)
  );
}

/** Calls `onPeersChange` with the visible changes, at most once per `PEER_REPORT_INTERVAL_MS`. */
export function createPeerPublisher({clock, onPeersChange}) {
  const reportedPeerIds = new Set();
  const updatedPeers = new Map();
  const removedPeerIds = new Set();
  let lastReportAt = -Infinity;
  let timer = null;

  function reportPeer(peer) {
    const {rssi, handle, lastSeenAt} = peer.sighting;
    const band = getSignalBand(rssi, peer.report?.band ?? null);
    const isConnectable = handle !== null;
    peer.report = {card: peer.card, band, isConnectable, lastSeenAt};
    reportedPeerIds.add(peer.peerId);
    const ageMs = clock.getMonotonicTimeMs() - lastSeenAt;
    return {
      ...toPerson(peer),
      rssi: rssi === null ? null : Math.round(rssi),
      band: band ?? 'far',
      lastSeenAt: Math.round(clock.getTimeMs() - ageMs),
      isConnectable,
    };
  }

  function publishChanges() {
    timer = null;
    lastReportAt = clock.getMonotonicTimeMs();
    const change = {
      updatedPeers: [...updatedPeers.values()].map(reportPeer),
      removedPeerIds: [...removedPeerIds],
    };
    removedPeerIds.forEach(peerId => reportedPeerIds.delete(peerId));
    updatedPeers.clear();
    removedPeerIds.clear();
    if (change.updatedPeers.length + change.removedPeerIds.length > 0) {
      onPeersChange(change);
    }
  }

  function schedulePublication() {
    timer ??= clock.setTimeout(
      publishChanges,
      Math.max(
        0,
        lastReportAt + PEER_REPORT_INTERVAL_MS - clock.getMonotonicTimeMs(),
      ),
    );
  }

  return {
    listReportedPeerIds: () => [...reportedPeerIds],

    /** Runs for every beacon of a listed peer, so it must stay O(1). */
    handleUpdate(peer) {
      if (differsFromReport(peer)) {
        removedPeerIds.delete(peer.peerId);
        updatedPeers.set(peer.peerId, peer);
        schedulePublication();
      }
    },

    handleRemoval({peerId}) {
      updatedPeers.delete(peerId);
      if (reportedPeerIds.has(peerId)) {
        removedPeerIds.add(peerId);
        schedulePublication();
      }
    },
  };
}
