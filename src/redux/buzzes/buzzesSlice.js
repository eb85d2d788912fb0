import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {excludeBlocked} from '../../domain/block';
import {isExpired} from '../../domain/expiry';
import {selectBlocks} from '../blocks/blocksSlice';
import {STABLE_RESULT} from '../memoizeOptions';
import {applyPhoto, photoAdded} from '../people/photoAdded';
import {recordTimesShifted, recordsPurged} from '../time/timeActions';
import {selectRecordTimeMs} from '../time/timeSlice';

export const buzzesSlice = createSlice({
  name: 'buzzes',
  initialState: {
    // Newest first. A buzz is a person with `{id, direction, text, at, status, isRead, ...}`.
    items: [],
    // The current burst, `{buzzId, additionalCount, isBannerVisible}`. It raises one alert.
    alert: null,
    // Unsent text, which outlives Peer Detail. It is not stored.
    draftsByPeerId: {},
  },
  reducers: {
    /** A buzz whose outcome was never stored counts as failed. */
    buzzesLoaded(state, {payload: buzzes}) {
      state.items = buzzes.map(buzz =>
        buzz.status === 'sent' ? {...buzz, status: 'failed'} : buzz,
      );
    },
    buzzAdded(state, {payload: {buzz, deletedIds = []}}) {
      state.items = [
        buzz,
        ...original(state).items.filter(({id}) => !deletedIds.includes(id)),
      ];
    },
    buzzesUpdated(state, {payload: {buzzIds, changes}}) {
      state.items = original(state).items.map(buzz =>
        buzzIds.includes(buzz.id) ? {...buzz, ...changes} : buzz,
      );
    },
    /** A null `text` discards the draft. */
    buzzDraftChanged(state, {payload: {peerId, text}}) {
      if (text === null) {
        delete state.draftsByPeerId[peerId];
      } else {
        state.draftsByPeerId[peerId] = text;
      }
    },
    buzzAlerted(state, {payload: {buzzId, isBannerVisible}}) {
      if (state.alert) {
        state.alert.additionalCount += 1;
      } else {
        state.alert = {buzzId, additionalCount: 0, isBannerVisible};
      }
    },
    buzzBannerDismissed(state) {
      if (state.alert) {
        state.alert.isBannerVisible = false;
      }
    },
    buzzAlertEnded(state) {
      state.alert = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(photoAdded, (state, {payload: person}) =>
        applyPhoto(state.items, person),
      )
      .addCase(recordsPurged, (state, {payload: nowMs}) => {
        state.items = original(state).items.filter(
          buzz => !isExpired(buzz, nowMs),
        );
      })
      .addCase(recordTimesShifted, (state, {payload: deltaMs}) => {
        for (const buzz of state.items) {
          buzz.at += deltaMs;
          buzz.expiresAt += deltaMs;
        }
      });
  },
  selectors: {
    selectBuzzAlert: state => state.alert,
    selectBuzzDraft: (state, peerId) => state.draftsByPeerId[peerId] ?? null,
  },
});

export const {
  buzzAdded,
  buzzAlertEnded,
  buzzAlerted,
  buzzBannerDismissed,
  buzzDraftChanged,
  buzzesLoaded,
  buzzesUpdated,
} = buzzesSlice.actions;
export const {selectBuzzAlert, selectBuzzDraft} = buzzesSlice.selectors;

/** Returns the newest buzz with `peerId`, or null if there is none or it has expired. */
export function selectLatestBuzz(state, peerId) {
  const buzz = state.buzzes.items.find(item => item.peerId === peerId);
  return buzz && !isExpired(buzz, selectRecordTimeMs(state)) ? buzz : null;
}

const selectUnblockedBuzzes = createSelector(
  [state => state.buzzes.items, selectBlocks],
  excludeBlocked,
);

/** The buzzes of the last 24 hours with people who are not blocked, newest first. */
export const selectRecentBuzzes = createSelector(
  [selectUnblockedBuzzes, selectRecordTimeMs],
  (buzzes, nowMs) => buzzes.filter(buzz => !isExpired(buzz, nowMs)),
  STABLE_RESULT,
);

export const selectUnreadBuzzCount = createSelector(
  [selectRecentBuzzes],
  buzzes => buzzes.filter(buzz => !buzz.isRead).length,
);

/** `{buzz, additionalCount}` while the banner shows, and null otherwise. */
export const selectBuzzBanner = createSelector(
  [selectBuzzAlert, selectUnblockedBuzzes],
  (alert, buzzes) => {
    const buzz =
      alert?.isBannerVisible && buzzes.find(({id}) => id === alert.buzzId);
    return buzz ? {buzz, additionalCount: alert.additionalCount} : null;
  },
);
