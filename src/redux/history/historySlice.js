import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {excludeBlocked} from '../../domain/block';
import {isExpired} from '../../domain/expiry';
import {buildSearchText} from '../../domain/search';
import {selectBlocks} from '../blocks/blocksSlice';
import {STABLE_RESULT} from '../memoizeOptions';
import {INITIAL_LIST, listReducers, upsertListItems} from '../pagedList';
import {proAccessEnded} from '../pro/proSlice';
import {peersChanged} from '../radar/radarSlice';
import {recordTimesShifted, recordsPurged} from '../time/timeActions';
import {selectRecordTimeMs} from '../time/timeSlice';

const initialState = {
  list: INITIAL_LIST,
  // People whose encounter the user deleted. They are not recorded again until they have left.
  dismissedPeerIds: [],
  hasWriteFailed: false,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    ...listReducers,
    /** Releases the loaded pages, and stops new encounters from accumulating in memory. */
    historyClosed(state) {
      state.list = INITIAL_LIST;
    },
    encountersStored(state, {payload: encounters}) {
      upsertListItems(state.list, encounters, 'firstSeenAt', ({card}) =>
        buildSearchText(card),
      );
      state.hasWriteFailed = false;
    },
    encounterWriteFailed(state) {
      state.hasWriteFailed = true;
    },
    encounterDeleted(state, {payload: encounterId}) {
      state.list.items = original(state).list.items.filter(
        ({id}) => id !== encounterId,
      );
    },
    historyCleared(state) {
      state.list.items = [];
      state.list.hasMore = false;
    },
    peersDismissed(state, {payload: peerIds}) {
      state.dismissedPeerIds = [
        ...new Set([...state.dismissedPeerIds, ...peerIds]),
      ];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(proAccessEnded, () => initialState)
      .addCase(peersChanged, (state, {payload: {removedPeerIds}}) => {
        if (removedPeerIds.length > 0 && state.dismissedPeerIds.length > 0) {
          state.dismissedPeerIds = state.dismissedPeerIds.filter(
            id => !removedPeerIds.includes(id),
          );
        }
      })
      .addCase(recordsPurged, (state, {payload: nowMs}) => {
        state.list.items = original(state).list.items.filter(
          item => !isExpired(item, nowMs),
        );
      })
      .addCase(recordTimesShifted, (state, {payload: deltaMs}) => {
        for (const encounter of state.list.items) {
          encounter.firstSeenAt += deltaMs;
          encounter.lastSeenAt += deltaMs;
          encounter.expiresAt += deltaMs;
        }
      });
  },
  selectors: {
    /** `{query, hasMore, isLoaded}`. Screens take the rows from `selectEncounters`. */
    selectHistoryList: state => state.list,
    selectDismissedPeerIds: state => state.dismissedPeerIds,
    selectHasHistoryWriteFailed: state => state.hasWriteFailed,
  },
});

export const {
  encounterDeleted,
  encounterWriteFailed,
  encountersStored,
  historyCleared,
  historyClosed,
  peersDismissed,
} = historySlice.actions;
export const {
  selectDismissedPeerIds,
  selectHasHistoryWriteFailed,
  selectHistoryList,
} = historySlice.selectors;

/** The loaded encounters that have not expired and are not blocked, newest first. */
export const selectEncounters = createSelector(
  [state => selectHistoryList(state).items, selectBlocks, selectRecordTimeMs],
  (encounters, blocks, nowMs) =>
    excludeBlocked(encounters, blocks).filter(
      encounter => !isExpired(encounter, nowMs),
    ),
  STABLE_RESULT,
);
