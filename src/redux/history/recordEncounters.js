import {
  deleteExcessEncounters,
  deleteExpiredEncounters,
  findEncountersByPeerIds,
  replaceEncounter,
  updateEncounterPositions,
  updateLastSeenTimes,
} from '../../database/encounterRepository';
import {excludeBlocked} from '../../domain/block';
import {getExpiryTime} from '../../domain/expiry';
import {MAX_ENCOUNTER_COUNT} from '../../domain/limits';
import {getPerson, mergePerson} from '../../domain/person';
import {selectBlocks} from '../blocks/blocksSlice';
import {checkProAccess} from '../pro/checkProAccess';
import {runTimedTransaction} from '../time/timeThunks';
import {
  encounterWriteFailed,
  encountersStored,
  selectDismissedPeerIds,
} from './historySlice';

function createEncounter(peer, id) {
  return {
    ...getPerson(peer),
    id,
    firstSeenAt: peer.lastSeenAt,
    lastSeenAt: peer.lastSeenAt,
    expiresAt: getExpiryTime(peer.lastSeenAt),
    position: null,
  };
}

/** Resolves the encounters that were `created` and those whose card was `updated`. */
async function writeSightings(transaction, sightedPeers, nowMs, generateId) {
  // A sighting from before the clock was set back lies in the future.
  const peers = sightedPeers.map(peer => ({
    ...peer,
    lastSeenAt: Math.min(peer.lastSeenAt, nowMs),
  }));
  await deleteExpiredEncounters(transaction, nowMs);
  const times = Object.fromEntries(
    peers.map(peer => [peer.peerId, peer.lastSeenAt]),
  );
  const knownPeerIds = new Set(await updateLastSeenTimes(transaction, times));

  const created = peers
    .filter(peer => !knownPeerIds.has(peer.peerId))
    .map(peer => createEncounter(peer, generateId()));
  const changedPeers = new Map(
    peers
      .filter(peer => peer.hasNewCard && knownPeerIds.has(peer.peerId))
      .map(peer => [peer.peerId, peer]),
  );
  const updated = (
    await findEncountersByPeerIds(transaction, [...changedPeers.keys()])
  ).map(stored => ({
    ...stored,
    ...mergePerson(stored, changedPeers.get(stored.peerId)),
  }));

  for (const encounter of [...created, ...updated]) {
    await replaceEncounter(transaction, encounter);
  }
  if (created.length > 0) {
    await deleteExcessEncounters(transaction, MAX_ENCOUNTER_COUNT);
  }
  return {created, updated};
}

/**
 * Writes one batch of sighted `peers` in one transaction: one record per peer, with the expiry fixed
 * by the first sighting. A stored card is rewritten only if `peer.hasNewCard` is true.
 * Resolves the IDs of the new encounters.
 */
export function recordEncounters(peers) {
  return async (dispatch, getState, {generateId}) => {
    const dismissedPeerIds = new Set(selectDismissedPeerIds(getState()));
    const recordablePeers = excludeBlocked(
      peers,
      selectBlocks(getState()),
    ).filter(peer => !dismissedPeerIds.has(peer.peerId));
    if (recordablePeers.length === 0) {
      return [];
    }
    try {
      const {created, updated} = await dispatch(
        // Pro is checked inside the transaction, because a downgrade may be queued before it.
        runTimedTransaction((transaction, nowMs) =>
          dispatch(checkProAccess())
            ? writeSightings(transaction, recordablePeers, nowMs, generateId)
            : {created: [], updated: []},
        ),
      );
      dispatch(encountersStored([...created, ...updated]));
      return created.map(encounter => encounter.id);
    } catch (error) {
      dispatch(encounterWriteFailed());
      throw error;
    }
  };
}

export function addEncounterPositions(encounterIds, position) {
  return (dispatch, getState, {database}) =>
    updateEncounterPositions(database, encounterIds, position);
}
