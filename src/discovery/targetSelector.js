import {compareBySignal, getSignalStrength} from './signal';
import {
  DELAY_PER_SIGNAL_RANK_MS,
  FAIRNESS_ATTEMPT_INTERVAL,
  HANDLE_COOLDOWN_MS,
  MAX_SIGNAL_RANK_DELAY_MS,
  RELAY_FALLBACK_FAILURE_COUNT,
} from './tuning';

function compareByDuration(sighting, other) {
  const getDurationMs = ({firstSeenAt, lastSeenAt}) => lastSeenAt - firstSeenAt;
  return getDurationMs(other) - getDurationMs(sighting);
}

/** A backgrounded iPhone advertises no ID, so only a connection shows that its card changed. */
function needsConfirmation(sighting) {
  return (
    sighting.isDisputed ||
    sighting.lastSeenAt - sighting.identifiedAt >= HANDLE_COOLDOWN_MS
  );
}

/** Chooses the sighting to connect to next, and learns from each attempt. */
export function createTargetSelector({
  clock,
  sightings,
  peers,
  sessions,
  backoff,
  listMissingThumbnails,
}) {
  let selectionCount = 0;
  let hasTargetVanished = false;
  let needsRelayFallback = false;

  /** A pending request to a relay does not count, because that relay may stall on purpose. */
  function isConnectable(sighting) {
    return (
      sighting.handle !== null &&
      sighting.verificationCount === 0 &&
      sightings.isRecent(sighting) &&
      backoff.canRetry(sighting) &&
      !sessions.isInSession(sighting)
    );
  }

  /**
   * Every phone in a room hears a new ID at the same time. Each waits in proportion to the number
   * of listed peers that it hears more strongly, so the advertiser's neighbours connect first and
   * the others later fetch several summaries on one link.
   */
  function isDue(sighting, listedSightings) {
    const strength = getSignalStrength(sighting);
    const rank = listedSightings.filter(
      listed => getSignalStrength(listed) > strength,
    ).length;
    const ageMs = clock.getMonotonicTimeMs() - sighting.firstSeenAt;
    return (
      ageMs >=
      Math.min(rank * DELAY_PER_SIGNAL_RANK_MS, MAX_SIGNAL_RANK_DELAY_MS)
    );
  }

  /** At times the beacon heard longest goes first, so that a strong flood cannot starve the others. */
  function selectUrgentTarget(
    unresolvedSightings,
    urgentPeers,
    listedSightings,
  ) {
    const isFairnessTurn =
      hasTargetVanished ||
      (selectionCount + 1) % FAIRNESS_ATTEMPT_INTERVAL === 0;
    const unlisted = unresolvedSightings
      .filter(isConnectable)
      .sort(isFairnessTurn ? compareByDuration : compareBySignal)
      .find(sighting => isDue(sighting, listedSightings));
    const withoutThumbnail = urgentPeers
      .map(peer => peer.sighting)
      .find(isConnectable);
    if (!unlisted || !withoutThumbnail) {
      return unlisted ?? withoutThumbnail;
    }
    return isFairnessTurn || compareBySignal(unlisted, withoutThumbnail) <= 0
      ? unlisted
      : withoutThumbnail;
  }

  /** When a phone keeps failing, one of the listed peers may hold its card. They take turns. */
  function selectRelay(listedSightings) {
    const relays = listedSightings.filter(isConnectable);
    needsRelayFallback = false;
    return relays[selectionCount % relays.length];
  }

  /**
   * Returns `{target, isRelay, hasWork}`. `target` is undefined if nothing can be fetched now, and
   * `hasWork` tells whether that may change with time alone.
   */
  function selectTarget() {
    const unresolvedSightings = sightings.listUnresolvedSightings();
    const listedSightings = peers.listPeers().map(peer => peer.sighting);
    const unconfirmedSightings = listedSightings.filter(needsConfirmation);
    const {urgentPeers, idlePeers, isComplete} = listMissingThumbnails();
    const hasWork =
      unresolvedSightings.length + unconfirmedSightings.length > 0 ||
      !isComplete;

    const owner =
      selectUrgentTarget(unresolvedSightings, urgentPeers, listedSightings) ??
      unconfirmedSightings.find(isConnectable) ??
      idlePeers.map(peer => peer.sighting).find(isConnectable);
    const isRelay = !owner && hasWork && needsRelayFallback;
    const target = isRelay ? selectRelay(listedSightings) : owner;
    if (target) {
      selectionCount += 1;
      hasTargetVanished = false;
    }
    return {target, isRelay, hasWork};
  }

  /** Returns whether the phone behind `sighting` has data that is still missing here. */
  function isIncomplete(sighting) {
    return (
      !sighting.peer ||
      sighting.peer.needsThumbnail ||
      needsConfirmation(sighting)
    );
  }

  function recordFailure({target, handle, startedAt, isRelay}) {
    const failureCount = backoff.recordFailure(handle, startedAt);
    hasTargetVanished = !backoff.isHeardSinceFailure(target);
    needsRelayFallback ||=
      !isRelay && failureCount >= RELAY_FALLBACK_FAILURE_COUNT;
  }

  /** A session that left its target incomplete counts as a failure, which prevents a loop. */
  function recordSessionEnd(attempt) {
    const {target, handle, startedAt} = attempt;
    if (!isIncomplete(target)) {
      backoff.recordSuccess(handle);
    } else if (target.ephemeralId === null && sightings.isUnresolved(target)) {
      backoff.startCooldown(handle, startedAt);
    } else {
      recordFailure(attempt);
    }
  }

  return {selectTarget, isIncomplete, recordFailure, recordSessionEnd};
}
