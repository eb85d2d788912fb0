import {updateAccount} from '../../database/accountRepository';
import {deleteAllEncounters} from '../../database/encounterRepository';
import {hasProAccess} from '../../domain/entitlement';
import {accountUpdated, selectAccount} from '../account/accountSlice';
import {selectProfiles} from '../profiles/profilesSlice';
import {radarDisabled} from '../radar/radarSlice';
import {
  entitlementStored,
  proAccessEnded,
  proAccessGranted,
  selectEntitlement,
  selectHasProAccess,
  selectPendingEntitlement,
} from './proSlice';

function selectFirstProfileId(state) {
  return selectProfiles(state)[0]?.id ?? null;
}

/** Returns whether gaining or losing Pro changes the result of `selectActiveProfile`. */
function selectIsExtraProfileActive(state) {
  return selectAccount(state).activeProfileId !== selectFirstProfileId(state);
}

function setProAccess(hasAccess) {
  return (dispatch, getState) => {
    if (hasAccess === selectHasProAccess(getState())) {
      return;
    }
    if (selectIsExtraProfileActive(getState())) {
      dispatch(radarDisabled());
    }
    dispatch(hasAccess ? proAccessGranted() : proAccessEnded());
  };
}

/**
 * Pro ends at once, whether or not that can be stored. It starts only after `hadProAccess` is
 * stored, so that a later start knows to downgrade the account.
 */
function publishProAccess() {
  return (dispatch, getState, {clock}) => {
    const state = getState();
    const isEntitled = hasProAccess(
      selectEntitlement(state),
      clock.getTimeMs(),
    );
    dispatch(setProAccess(isEntitled && selectAccount(state).hadProAccess));
  };
}

function getAccessChanges(state, nowMs) {
  const isEntitled = hasProAccess(selectEntitlement(state), nowMs);
  if (isEntitled === selectAccount(state).hadProAccess) {
    return null;
  }
  if (isEntitled) {
    return {hadProAccess: true, notice: null};
  }
  return {
    hadProAccess: false,
    activeProfileId: selectFirstProfileId(state),
    isBackgroundRadarEnabled: false,
    notice: selectIsExtraProfileActive(state)
      ? 'pro_expired_profile_changed'
      : 'pro_expired',
  };
}

/** Decides inside the transaction, so that a queued write never undoes a newer entitlement. */
function storeProAccess() {
  return async (dispatch, getState, {clock, database}) => {
    const {changes, entitlement} = await database.transaction(
      async transaction => {
        const state = getState();
        const pendingEntitlement = selectPendingEntitlement(state);
        const accountChanges = {
          ...pendingEntitlement,
          ...getAccessChanges(state, clock.getTimeMs()),
        };
        if (Object.keys(accountChanges).length > 0) {
          const {id} = selectAccount(state);
          await updateAccount(transaction, id, accountChanges);
        }
        if (accountChanges.hadProAccess === false) {
          await deleteAllEncounters(transaction);
        }
        return {changes: accountChanges, entitlement: pendingEntitlement};
      },
    );
    if (changes.hadProAccess === false) {
      dispatch(setProAccess(false));
    }
    dispatch(accountUpdated(changes));
    dispatch(entitlementStored(entitlement));
    dispatch(publishProAccess());
  };
}

/**
 * Applies the entitlement at the current time, and retries a write that failed earlier.
 * Serves start, billing events, foreground and timers.
 */
export function synchronizeProAccess() {
  return async (dispatch, getState, {clock}) => {
    if (!selectAccount(getState())) {
      return;
    }
    dispatch(publishProAccess());
    if (
      selectPendingEntitlement(getState()) ||
      getAccessChanges(getState(), clock.getTimeMs())
    ) {
      await dispatch(storeProAccess());
    }
  };
}
