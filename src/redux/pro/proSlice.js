import {createSlice} from '@reduxjs/toolkit';

/** The last result of `hasProAccess`, for screens. Thunks evaluate the rule themselves. */
export const proSlice = createSlice({
  name: 'pro',
  initialState: {hasAccess: false},
  reducers: {
    proAccessGranted(state) {
      state.hasAccess = true;
    },
    proAccessEnded(state) {
      state.hasAccess = false;
    },
  },
  selectors: {
    selectHasProAccess: state => state.hasAccess,
  },
});

export const {proAccessEnded, proAccessGranted} = proSlice.actions;
export const {selectHasProAccess} = proSlice.selectors;
