import {createSlice} from '@reduxjs/toolkit';

/** All blocks, `{peerId, displayName, at, ...}`, newest first. */
export const blocksSlice = createSlice({
  name: 'blocks',
  initialState: [],
  reducers: {
    blocksLoaded: (state, {payload: blocks}) => blocks,
  },
  selectors: {
    selectBlocks: blocks => blocks,
  },
});

export const {blocksLoaded} = blocksSlice.actions;
export const {selectBlocks} = blocksSlice.selectors;
