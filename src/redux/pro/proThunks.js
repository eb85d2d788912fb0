import {selectLoadedAccountId} from '../app/selectLoadedAccountId';
import {openUrl} from '../device/deviceThunks';
import {checkProAccess} from './checkProAccess';
import {entitlementReported} from './proSlice';
import {synchronizeProAccess} from './synchronizeProAccess';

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

/** Rejects if the entitlement cannot be stored. The store keeps it, and each tick retries. */
export function applyEntitlement({isPro, proExpiresAt = null}) {
  return async (dispatch, getState) => {
    if (selectLoadedAccountId(getState())) {
      dispatch(entitlementReported({isPro, proExpiresAt}));
      await dispatch(synchronizeProAccess());
    }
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
