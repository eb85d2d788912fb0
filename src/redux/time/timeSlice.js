import {createSlice} from '@reduxjs/toolkit';

export const timeSlice = createSlice({
  name: 'time',
  initialState: {
    // Wall time at the last tick. Screens read the time from here.
    nowMs: 0,
    // Wall time minus monotonic time. It changes when the clock is set or the phone sleeps.
    wallOffsetMs: 0,
  },
  reducers: {
    clockTicked(state, {payload: nowMs}) {
      state.nowMs = nowMs;
    },
    wallOffsetChanged(state, {payload: deltaMs}) {
      state.wallOffsetMs += deltaMs;
    },
    /** Continues from the last run, so a clock set back in between counts as a jump. */
    clockCheckpointRestored(state, {payload: {checkpointAt, monotonicMs}}) {
      state.wallOffsetMs = checkpointAt - monotonicMs;
    },
  },
  selectors: {
    selectNowMs: state => state.nowMs,
    selectWallOffsetMs: state => state.wallOffsetMs,
  },
});

export const {clockCheckpointRestored, clockTicked, wallOffsetChanged} =
  timeSlice.actions;
export const {selectNowMs, selectWallOffsetMs} = timeSlice.selectors;
