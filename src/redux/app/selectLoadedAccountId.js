import {selectAccount} from '../account/accountSlice';
import {selectAppStatus} from './appSlice';

/** Returns the account's ID once the stored data has loaded, and null otherwise. */
export function selectLoadedAccountId(state) {
  return selectAppStatus(state) === 'ready'
    ? (selectAccount(state)?.id ?? null)
    : null;
}
