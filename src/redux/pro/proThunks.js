import {updateAccount} from '../../database/accountRepository';
import {deleteAllEncounters} from '../../database/encounterRepository';
import {accountUpdated, selectAccount} from '../account/accountSlice';
import {saveAccountChanges} from '../account/accountThunks';
import {openUrl} from '../device/deviceThunks';
import {selectIsProfileLocked, selectProfiles} from '../profiles/profilesSlice';
import {radarDisabled} from '../radar/radarSlice';
import {checkProAccess} from './checkProAccess';
import {proAccessEnded, proAccessGranted, selectHasProAccess} from './proSlice';

const BILLING_ERROR_CODES = [
  'offline',
  'refused',
  'cancelled',
  'not_configured',
];

const SUBSCRIPTION_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

/**
 * The store changes first, so Pro features stop even if the write fails. `hadProAccess` stays set
 * until the write succeeds, which makes the next synchronization retry it.
 */
function downgradeAccount() {
  return async (dispatch, getState, {database}) => {
    const account = selectAccount(getState());
    const firstProfileId = selectProfiles(getState())[0]?.id ?? null;
    const changesProfile = account.activeProfileId !== firstProfileId;
    if (selectHasProAccess(getState())) {
      if (changesProfile) {
        dispatch(radarDisabled());
      }
      dispatch(proAccessEnded());
    }

    const changes = {
      isPro: account.isPro,
      hadProAccess: false,
      activeProfileId: firstProfileId,
      isBackgroundRadarEnabled: false,
      isBackgroundRadarActive: false,
      notice: changesProfile ? 'pro_expired_profile_changed' : 'pro_expired',
    };
    await database.transaction(async transaction => {
      await updateAccount(transaction, account.id, changes);
      await deleteAllEncounters(transaction);
    });
    dispatch(accountUpdated(changes));
  };
}

function upgradeAccount() {
  return async (dispatch, getState) => {
    if (!selectAccount(getState()).hadProAccess) {
      await dispatch(saveAccountChanges({hadProAccess: true, notice: null}));
    }
    if (selectHasProAccess(getState()) || !dispatch(checkProAccess())) {
      return;
    }
    // After a downgrade that could not be written, the stored active profile is still the old one.
    if (
      selectIsProfileLocked(
        getState(),
        selectAccount(getState()).activeProfileId,
      )
    ) {
      dispatch(radarDisabled());
    }
    dispatch(proAccessGranted());
  };
}

/** Applies the entitlement at the current time. Serves start, billing events, foreground and timers. */
export function synchronizeProAccess() {
  return async (dispatch, getState) => {
    if (dispatch(checkProAccess())) {
      await dispatch(upgradeAccount());
    } else if (selectAccount(getState())?.hadProAccess) {
      await dispatch(downgradeAccount());
    }
  };
}

export function applyEntitlement({isPro, proExpiresAt = null}) {
  return async dispatch => {
    try {
      await dispatch(saveAccountChanges({isPro, proExpiresAt}));
    } catch (error) {
      if (isPro) {
        throw error;
      }
      // An expiry takes effect even if it cannot be stored; the downgrade retries the write.
      dispatch(accountUpdated({isPro, proExpiresAt}));
    }
    await dispatch(synchronizeProAccess());
  };
}

/** Resolves `{value}`, or `{error}` with one of `BILLING_ERROR_CODES`. */
function callBilling(request) {
  return async (dispatch, getState, {billing}) => {
    try {
      return {value: await request(billing)};
    } catch (error) {
      return {
        error: BILLING_ERROR_CODES.includes(error.code)
          ? error.code
          : 'refused',
      };
    }
  };
}

/** Resolves `{value: [{id, period, price}]}` or a billing `{error}`. */
export function loadProducts() {
  return callBilling(billing => billing.getProducts());
}

/** Resolves `{}` or a billing `{error}`, which changes nothing. */
export function purchaseProduct(productId) {
  return async dispatch => {
    const {value, error} = await dispatch(
      callBilling(billing => billing.purchase(productId)),
    );
    if (error) {
      return {error};
    }
    await dispatch(applyEntitlement(value));
    return dispatch(checkProAccess()) ? {} : {error: 'refused'};
  };
}

/** Resolves `{}`, or `{error}` with a billing code or 'nothing_to_restore'. */
export function restorePurchases() {
  return async dispatch => {
    const {value, error} = await dispatch(
      callBilling(billing => billing.restore()),
    );
    if (error) {
      return {error};
    }
    await dispatch(applyEntitlement(value));
    return dispatch(checkProAccess()) ? {} : {error: 'nothing_to_restore'};
  };
}

/** Opens the store's subscription page, and resolves as `openUrl` does. */
export function openSubscriptionManagement() {
  return (dispatch, getState, {device}) =>
    dispatch(openUrl(SUBSCRIPTION_URLS[device.platform]));
}
