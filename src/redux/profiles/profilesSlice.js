import {createSelector, createSlice} from '@reduxjs/toolkit';
import {buildCard} from '../../domain/card';
import {selectAccount} from '../account/accountSlice';
import {selectHasProAccess} from '../pro/proSlice';

/** All profiles with their fields, oldest first. */
export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: [],
  reducers: {
    profilesLoaded: (state, {payload: profiles}) => profiles,
  },
  selectors: {
    selectProfiles: profiles => profiles,
    selectProfile: (profiles, profileId) =>
      profiles.find(({id}) => id === profileId) ?? null,
  },
});

export const {profilesLoaded} = profilesSlice.actions;
export const {selectProfile, selectProfiles} = profilesSlice.selectors;

/** Returns the profile that the radar broadcasts, or null. Without Pro it is always the first. */
export function selectActiveProfile(state) {
  if (!selectHasProAccess(state)) {
    return selectProfiles(state)[0] ?? null;
  }
  return selectProfile(state, selectAccount(state).activeProfileId);
}

/** Returns the card that people nearby see, or null. */
export const selectOwnCard = createSelector(
  [selectActiveProfile],
  profile => profile && buildCard(profile),
);

/** Returns whether `profileId` can only be viewed and deleted, because Pro has ended. */
export function selectIsProfileLocked(state, profileId) {
  return (
    !selectHasProAccess(state) && selectProfiles(state)[0]?.id !== profileId
  );
}
