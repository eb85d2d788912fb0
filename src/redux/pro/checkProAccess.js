import {hasProAccess} from '../../domain/entitlement';
import {selectEntitlement, selectHasProAccess} from './proSlice';

export const PRO_REQUIRED = {error: 'pro_required'};

/** Returns whether Pro was granted and still holds at this instant. Every Pro thunk starts with it. */
export function checkProAccess() {
  return (dispatch, getState, {clock}) =>
    selectHasProAccess(getState()) &&
    hasProAccess(selectEntitlement(getState()), clock.getTimeMs());
}
