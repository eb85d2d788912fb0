import {createSlice, original} from '@reduxjs/toolkit';
import {selectAccount} from '../account/accountSlice';

export const proSlice = createSlice({
  name: 'pro',
  initialState: {
    // The result of the last `synchronizeProAccess`.
    hasAccess: false,
    // The `{isPro, proExpiresAt}` that billing reported, until it is stored in the account.
    pendingEntitlement: null,
  },
  reducers: {
    entitlementReported(state, {payload: entitlement}) {
      state.pendingEntitlement = entitlement;
    },
    entitlementStored(state, {payload: entitlement}) {
      if (original(state).pendingEntitlement === entitlement) {
        state.pendingEntitlement = null;
      }
    },
    proAccessGranted(state) {
      state.hasAccess = true;
    },
    proAccessEnded(state) {
      state.hasAccess = false;
    },
  },
  selectors: {
    selectHasProAccess: state => state.hasAccess,
    selectPendingEntitlement: state => state.pendingEntitlement,
  },
});

export const {
  entitlementReported,
  entitlementStored,
  proAccessEnded,
  proAccessGranted,
} = proSlice.actions;
export const {selectHasProAccess, selectPendingEntitlement} =
  proSlice.selectors;

/** Returns the argument for `hasProAccess`: the newest `{isPro, proExpiresAt}`, or null. */
export function selectEntitlement(state) {
  return selectPendingEntitlement(state) ?? selectAccount(state);
}
