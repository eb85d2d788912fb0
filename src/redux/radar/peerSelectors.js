import {createSelector} from '@reduxjs/toolkit';
import {excludeBlocked} from '../../domain/block';
import {getSharedInterests} from '../../domain/interests';
import {SECOND_MS} from '../../domain/limits';
import {getNamesakeSuffixes, isPhotoPending} from '../../domain/person';
import {buildSearchText, parseSearchTerms} from '../../domain/search';
import {selectBlocks} from '../blocks/blocksSlice';
import {selectIsPeerSaved, selectSavedPeerIds} from '../contacts/contactsSlice';
import {STABLE_RESULT} from '../memoizeOptions';
import {selectOpenPeople} from '../people/peopleSlice';
import {selectActiveProfile} from '../profiles/profilesSlice';
import {selectNowMs} from '../time/timeSlice';
import {
  selectPeer,
  selectPeersById,
  selectRadarOrder,
  selectRadarQuery,
  selectVisiblePeerIds,
} from './radarSlice';

const BAND_RANKS = {near: 0, medium: 1, far: 2};
const NO_INTERESTS = [];
// Sightings and the clock each reach the store every 5 s, so a smaller age is not reliable.
const MIN_REPORTED_AGE_SECONDS = 15;
const AGE_STEP_SECONDS = 5;

const searchTextsByCard = new WeakMap();

function getSearchText(card) {
  if (!searchTextsByCard.has(card)) {
    searchTextsByCard.set(card, buildSearchText(card));
  }
  return searchTextsByCard.get(card);
}

function compareByProximity(a, b) {
  return (
    BAND_RANKS[a.band] - BAND_RANKS[b.band] ||
    b.rankingRssi - a.rankingRssi ||
    (a.peerId < b.peerId ? -1 : 1)
  );
}

export function selectOwnInterests(state) {
  return selectActiveProfile(state)?.interests ?? NO_INTERESTS;
}

/** The peers in range that are not blocked, nearest first. */
const selectNearbyPeers = createSelector(
  [selectPeersById, selectBlocks],
  (peersById, blocks) =>
    excludeBlocked(Object.values(peersById), blocks).sort(compareByProximity),
);

/** The IDs of the peers in range that are not blocked, nearest first. */
export const selectNearbyPeerIds = createSelector(
  [selectNearbyPeers],
  peers => peers.map(peer => peer.peerId),
  STABLE_RESULT,
);

/** The IDs for the radar list: filtered by the query, in the chosen order. */
export const selectListedPeerIds = createSelector(
  [selectNearbyPeers, selectRadarQuery, selectRadarOrder, selectOwnInterests],
  (peers, query, order, ownInterests) => {
    const terms = parseSearchTerms(query);
    const matches = peers.filter(({card}) =>
      terms.every(term => getSearchText(card).includes(term)),
    );
    if (order === 'nearest') {
      return matches.map(peer => peer.peerId);
    }
    return matches
      .map(({peerId, card}, index) => {
        const sharedCount = getSharedInterests(
          card.interests,
          ownInterests,
        ).length;
        return {peerId, index, sharedCount};
      })
      .sort((a, b) => b.sharedCount - a.sharedCount || a.index - b.index)
      .map(entry => entry.peerId);
  },
  STABLE_RESULT,
);

const selectNamesakeSuffixes = createSelector(
  [selectNearbyPeers],
  getNamesakeSuffixes,
  STABLE_RESULT,
);

/**
 * Returns what a row shows of a peer in range, or null. Compare results with `shallowEqual`: a
 * sighting alone changes no value. `secondsSinceSeen` is 0 for "now".
 */
export function selectPeerRow(state, peerId) {
  const peer = selectPeer(state, peerId);
  if (!peer) {
    return null;
  }
  const ageSeconds = (selectNowMs(state) - peer.lastSeenAt) / SECOND_MS;
  return {
    card: peer.card,
    band: peer.band,
    secondsSinceSeen:
      ageSeconds < MIN_REPORTED_AGE_SECONDS
        ? 0
        : Math.floor(ageSeconds / AGE_STEP_SECONDS) * AGE_STEP_SECONDS,
    isConnectable: peer.isConnectable,
    isPhotoPending: isPhotoPending(peer),
    isSaved: selectIsPeerSaved(state, peerId),
    suffix: selectNamesakeSuffixes(state)[peerId] ?? null,
  };
}

/** The peers whose photos are most urgent: an open detail, then saved people, then visible rows. */
export const selectThumbnailPriority = createSelector(
  [
    selectOpenPeople,
    selectNearbyPeers,
    selectSavedPeerIds,
    selectVisiblePeerIds,
  ],
  (openPeople, peers, savedPeerIds, visiblePeerIds) => {
    const savedIds = peers
      .filter(peer => isPhotoPending(peer) && savedPeerIds[peer.peerId])
      .map(peer => peer.peerId);
    return [
      ...new Set([...Object.keys(openPeople), ...savedIds, ...visiblePeerIds]),
    ];
  },
  STABLE_RESULT,
);
