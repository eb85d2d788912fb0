import {createSlice} from '@reduxjs/toolkit';

/** The stored account with its settings, or null before the first age check. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null,
  reducers: {
    accountLoaded: (state, {payload: account}) => account,
    accountUpdated: (state, {payload: changes}) =>
      state && {...state, ...changes},
  },
  selectors: {
    selectAccount: account => account,
    selectIsAgeVerified: account => account?.ageVerified ?? false,
    selectHasConfirmedBroadcast: account =>
      account?.hasConfirmedBroadcast ?? false,
    selectIsBackgroundRadarEnabled: account =>
      account?.isBackgroundRadarEnabled ?? false,
    /** One of `BACKGROUND_AUTO_OFF_HOURS`, or null for never. */
    selectAutoOffHours: account => account?.autoOffHours ?? null,
    /** 'everyone', 'contacts' or 'nobody'. */
    selectBuzzAudience: account => account?.buzzAudience,
    selectProExpiresAt: account => account?.proExpiresAt ?? null,
    /**
     * What changed without the user's choice: null, 'pro_expired', 'pro_expired_profile_changed' or
     * 'active_profile_deleted'. The last two also turned the radar off.
     */
    selectNotice: account => account?.notice ?? null,
  },
});

export const {accountLoaded, accountUpdated} = accountSlice.actions;
export const {
  selectAccount,
  selectAutoOffHours,
  selectBuzzAudience,
  selectHasConfirmedBroadcast,
  selectIsAgeVerified,
  selectIsBackgroundRadarEnabled,
  selectNotice,
  selectProExpiresAt,
} = accountSlice.selectors;
