import {hasProAccess} from '../../domain/entitlement';
import {selectAccount} from '../account/accountSlice';

export const PRO_REQUIRED = {error: 'pro_required'};

/** Returns whether the account has Pro at this instant. Every Pro thunk starts with it. */
export function checkProAccess() {
  return (dispatch, getState, {clock}) =>
    hasProAccess(selectAccount(getState()), clock.getTimeMs());
}
