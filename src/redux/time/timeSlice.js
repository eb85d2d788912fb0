import {createSlice} from '@reduxjs/toolkit';
import {recordTimesShifted} from './timeActions';

export const timeSlice = createSlice({
  name: 'time',
  initialState: {
    // Wall time at the last tick. Screens read the time from here.
    nowMs: 0,
    // The same instant for encounters and buzzes. After the clock is set back, it is later than
    // `nowMs` until their stored times have been shifted.
    recordTimeMs: 0,
    // Record time minus monotonic time. A lower difference reveals that the clock was set back.
    wallOffsetMs: 0,
  },
  reducers: {
    clockTicked(state, {payload: {nowMs, recordTimeMs}}) {
      state.nowMs = nowMs;
      state.recordTimeMs = recordTimeMs;
    },
    clockJumpedForward(state, {payload: {deltaMs, nowMs}}) {
      state.wallOffsetMs += deltaMs;
      state.nowMs = nowMs;
      state.recordTimeMs = nowMs;
    },
    /** Continues from the last run, so a clock set back in between counts as a jump. */
    clockCheckpointRestored(state, {payload: {checkpointAt, monotonicMs}}) {
      state.wallOffsetMs = checkpointAt - monotonicMs;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordTimesShifted, (state, {payload: deltaMs}) => {
      state.wallOffsetMs += deltaMs;
      state.recordTimeMs += deltaMs;
      state.nowMs = state.recordTimeMs;
    });
  },
  selectors: {
    selectNowMs: state => state.nowMs,
    selectRecordTimeMs: state => state.recordTimeMs,
    selectWallOffsetMs: state => state.wallOffsetMs,
  },
});

export const {clockCheckpointRestored, clockJumpedForward, clockTicked} =
  timeSlice.actions;
export const {selectNowMs, selectRecordTimeMs, selectWallOffsetMs} =
  timeSlice.selectors;
