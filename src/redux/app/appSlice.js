import {createAction, createSlice} from '@reduxjs/toolkit';

/** Resets the store; see `rootReducer`. */
export const stateCleared = createAction('app/stateCleared');

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    // 'loading', 'ready' or 'unreadable' (the key or the database cannot be read).
    status: 'loading',
    // The peer whose detail screen a notification press asks for.
    requestedPeerId: null,
  },
  reducers: {
    loadingStarted(state) {
      state.status = 'loading';
    },
    loadingFailed(state) {
      state.status = 'unreadable';
    },
    loadingFinished(state) {
      state.status = 'ready';
    },
    peerDetailRequested(state, {payload: peerId}) {
      state.requestedPeerId = peerId;
    },
    peerDetailRequestHandled(state) {
      state.requestedPeerId = null;
    },
  },
  selectors: {
    selectAppStatus: state => state.status,
    selectRequestedPeerId: state => state.requestedPeerId,
  },
});

export const {
  loadingFailed,
  loadingFinished,
  loadingStarted,
  peerDetailRequestHandled,
  peerDetailRequested,
} = appSlice.actions;
export const {selectAppStatus, selectRequestedPeerId} = appSlice.selectors;
