import {compareBySignal, getSignalStrength} from './signal';
import {
  DELAY_PER_SIGNAL_RANK_MS,
  HANDLE_COOLDOWN_MS,
  RECENT_SIGHTING_MS,
} from './tuning';

function compareByDuration(sighting, other) {
  const getDurationMs = ({firstSeenAt, lastSeenAt}) => lastSeenAt - firstSeenAt;
  return getDurationMs(other) - getDurationMs(sighting);
}

/** A backgrounded iPhone advertises no ID, so only a connection shows that its card changed. */
export function needsConfirmation(sighting) {
  return (
    sighting.isDisputed ||
    sighting.lastSeenAt - sighting.identifiedAt >= HANDLE_COOLDOWN_MS
  );
}

/** Chooses the sighting to connect to next. */
export function createTargetSelector({
  clock,
  sightings,
  peers,
  sessions,
  backoff,
  listMissingThumbnails,
}) {
  function isConnectable(sighting) {
    return (
      sighting.handle !== null &&
      clock.getMonotonicTimeMs() - sighting.lastSeenAt < RECENT_SIGHTING_MS &&
      backoff.canRetry(sighting) &&
      !sessions.isInSession(sighting)
    );
  }

  /**
   * Every phone in a room hears a new ID at the same time. Each waits in proportion to the number
   * of listed peers that it hears more strongly, so the advertiser's neighbours connect first and
   * the others later fetch several summaries from one relay.
   */
  function isDue(sighting, listedSightings) {
    const strength = getSignalStrength(sighting);
    const rank = listedSightings.filter(
      listed => getSignalStrength(listed) > strength,
    ).length;
    const ageMs = clock.getMonotonicTimeMs() - sighting.firstSeenAt;
    return ageMs >= rank * DELAY_PER_SIGNAL_RANK_MS;
  }

  /**
   * Returns `{target, hasWork}`. `target` is undefined if nothing can be fetched now; `hasWork`
   * tells whether that may change with time alone. With `prefersOldest`, the beacon that has been
   * heard longest precedes the strongest, so that a strong flood of IDs cannot starve the others.
   */
  return function selectTarget(prefersOldest) {
    const unresolvedSightings = sightings.listUnresolvedSightings();
    const listedSightings = peers.listPeers().map(peer => peer.sighting);
    const unconfirmedSightings = listedSightings.filter(needsConfirmation);
    const {urgentPeers, idlePeers, isComplete} = listMissingThumbnails();

    const target =
      unresolvedSightings
        .filter(sighting => sighting.fetchCount === 0)
        .filter(isConnectable)
        .sort(prefersOldest ? compareByDuration : compareBySignal)
        .find(sighting => isDue(sighting, listedSightings)) ??
      [
        ...urgentPeers.map(peer => peer.sighting),
        ...unconfirmedSightings,
        ...idlePeers.map(peer => peer.sighting),
      ].find(isConnectable);
    const hasWork =
      unresolvedSightings.length + unconfirmedSightings.length > 0 ||
      !isComplete;
    return {target, hasWork};
  };
}
