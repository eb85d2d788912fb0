import {createSlice, original} from '@reduxjs/toolkit';

const UNMEASURED_RSSI = -127;

/** `rankingRssi` follows `rssi` only when the band changes, so rows do not swap on signal noise. */
function addRankingRssi(peer, previousPeer) {
  const keepsRank = previousPeer?.band === peer.band;
  return {
    ...peer,
    rankingRssi: keepsRank
      ? previousPeer.rankingRssi
      : (peer.rssi ?? UNMEASURED_RSSI),
  };
}

export const radarSlice = createSlice({
  name: 'radar',
  initialState: {
    // The switch. It is not stored: a cold start never broadcasts without the user's choice.
    isEnabled: false,
    // The OS ended the background radar.
    isPaused: false,
    isBackgroundServiceRunning: false,
    scanError: null,
    advertisingError: null,
    peersById: {},
    // 'nearest' or 'in_common'.
    order: 'nearest',
    query: '',
    visiblePeerIds: [],
  },
  reducers: {
    radarEnabled(state) {
      state.isEnabled = true;
      state.isPaused = false;
    },
    radarDisabled(state) {
      state.isEnabled = false;
      state.query = '';
    },
    radarPaused(state) {
      state.isEnabled = false;
      state.isPaused = true;
    },
    backgroundServiceChanged(state, {payload: isRunning}) {
      state.isBackgroundServiceRunning = isRunning;
    },
    engineStatusChanged(state, {payload: {scanError, advertisingError}}) {
      state.scanError = scanError;
      state.advertisingError = advertisingError;
    },
    peersChanged(state, {payload: {updatedPeers, removedPeerIds}}) {
      // A plain copy avoids creating an Immer draft for each of several hundred peers.
      const peersById = {...original(state).peersById};
      for (const peer of updatedPeers) {
        peersById[peer.peerId] = addRankingRssi(peer, peersById[peer.peerId]);
      }
      for (const peerId of removedPeerIds) {
        delete peersById[peerId];
      }
      state.peersById = peersById;
    },
    radarOrderChanged(state, {payload: order}) {
      state.order = order;
    },
    radarQueryChanged(state, {payload: query}) {
      state.query = query;
    },
    /** The rows on screen, whose photos are fetched first. */
    visiblePeersChanged(state, {payload: peerIds}) {
      state.visiblePeerIds = peerIds;
    },
  },
  selectors: {
    selectRadar: state => state,
    selectIsRadarEnabled: state => state.isEnabled,
    selectIsBackgroundServiceRunning: state => state.isBackgroundServiceRunning,
    selectPeersById: state => state.peersById,
    /** Returns the peer while it is in range, and null otherwise. */
    selectPeer: (state, peerId) => state.peersById[peerId] ?? null,
    selectRadarOrder: state => state.order,
    selectRadarQuery: state => state.query,
    selectVisiblePeerIds: state => state.visiblePeerIds,
  },
});

export const {
  backgroundServiceChanged,
  engineStatusChanged,
  peersChanged,
  radarDisabled,
  radarEnabled,
  radarOrderChanged,
  radarPaused,
  radarQueryChanged,
  visiblePeersChanged,
} = radarSlice.actions;
export const {
  selectIsBackgroundServiceRunning,
  selectIsRadarEnabled,
  selectPeer,
  selectPeersById,
  selectRadar,
  selectRadarOrder,
  selectRadarQuery,
  selectVisiblePeerIds,
} = radarSlice.selectors;
