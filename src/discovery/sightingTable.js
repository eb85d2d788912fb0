import {PEER_TIMEOUT_MS} from '../domain/limits';
import {smoothRssi} from './signal';
import {
  MAX_UNRESOLVED_SIGHTING_COUNT,
  MIN_BACKLOG_COUNT,
  MIN_BACKLOG_RATIO,
  RECENT_SIGHTING_MS,
} from './tuning';

/**
 * Tracks what the radio hears: one sighting per ephemeral ID, or per handle while the ID is
 * unknown. A sighting is resolved when `peer` holds its verified summary. Times are monotonic.
 * Recording is O(1), and allocates nothing for a resolved sighting.
 */
export function createSightingTable(clock) {
  const sightingsById = new Map();
  const sightingsByHandle = new Map();
  // Ordered by `lastSeenAt`, so that a flood of new IDs evicts its own earlier ones.
  const unresolvedSightings = new Set();

  function releaseHandle(sighting) {
    if (sightingsByHandle.get(sighting.handle) === sighting) {
      sightingsByHandle.delete(sighting.handle);
    }
  }

  function removeSighting(sighting) {
    releaseHandle(sighting);
    sightingsById.delete(sighting.ephemeralId);
    unresolvedSightings.delete(sighting);
  }

  function addSighting(ephemeralId, nowMs) {
    if (unresolvedSightings.size >= MAX_UNRESOLVED_SIGHTING_COUNT) {
      removeSighting(unresolvedSightings.values().next().value);
    }
    const sighting = {
      ephemeralId,
      handle: null,
      rssi: null,
      firstSeenAt: nowMs,
      lastSeenAt: nowMs,
      // The last time that a beacon or a HELLO carried the ID.
      identifiedAt: nowMs,
      peer: null,
      // The numbers of requests and of verifications in progress for this ID.
      requestCount: 0,
      verificationCount: 0,
      // Two keys claim the ID, and no connection to the advertiser has decided yet.
      isDisputed: false,
      // A connection to the advertiser has named the key of `peer`.
      isConfirmed: false,
    };
    if (ephemeralId !== null) {
      sightingsById.set(ephemeralId, sighting);
    }
    return sighting;
  }

  /** A handle advertises one ID at a time, so its earlier unresolved ID is obsolete. */
  function assignHandle(sighting, handle) {
    const previousSighting = sightingsByHandle.get(handle);
    if (previousSighting && !previousSighting.peer) {
      removeSighting(previousSighting);
    }
    releaseHandle(sighting);
    sighting.handle = handle;
    sightingsByHandle.set(handle, sighting);
  }

  /** Returns the updated sighting. `handle` or `ephemeralId` may be null, but not both. */
  function recordSighting({handle, ephemeralId, rssi}) {
    const nowMs = clock.getMonotonicTimeMs();
    const sighting =
      (ephemeralId === null
        ? sightingsByHandle.get(handle)
        : sightingsById.get(ephemeralId)) ?? addSighting(ephemeralId, nowMs);
    if (handle !== null && handle !== sighting.handle) {
      assignHandle(sighting, handle);
    }
    if (ephemeralId !== null) {
      sighting.identifiedAt = nowMs;
    }
    sighting.lastSeenAt = nowMs;
    sighting.rssi = smoothRssi(sighting.rssi, rssi);
    if (!sighting.peer) {
      unresolvedSightings.delete(sighting);
      unresolvedSightings.add(sighting);
    }
    return sighting;
  }

  /** Removes expired unresolved sightings and returns the others. Peers expire their own. */
  function listUnresolvedSightings() {
    const nowMs = clock.getMonotonicTimeMs();
    for (const sighting of unresolvedSightings) {
      if (nowMs - sighting.lastSeenAt < PEER_TIMEOUT_MS) {
        break;
      }
      removeSighting(sighting);
    }
    return [...unresolvedSightings];
  }

  function isRecent(sighting) {
    return (
      clock.getMonotonicTimeMs() - sighting.lastSeenAt < RECENT_SIGHTING_MS
    );
  }

  /** Returns whether more IDs are unresolved than rotation alone explains. */
  function hasBacklog() {
    const unresolvedCount = listUnresolvedSightings().filter(isRecent).length;
    return (
      unresolvedCount >=
      Math.max(MIN_BACKLOG_COUNT, MIN_BACKLOG_RATIO * sightingsById.size)
    );
  }

  return {
    isRecent,
    hasBacklog,
    recordSighting,
    removeSighting,
    listUnresolvedSightings,
    findSighting: ephemeralId => sightingsById.get(ephemeralId),
    isUnresolved: sighting => unresolvedSightings.has(sighting),

    resolveSighting(sighting, peer) {
      sighting.peer = peer;
      unresolvedSightings.delete(sighting);
    },
  };
}
