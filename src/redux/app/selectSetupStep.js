import {selectAccount} from '../account/accountSlice';
import {selectProfiles} from '../profiles/profilesSlice';

/**
 * Returns 'welcome', 'permissions', 'profile' or 'complete'. Setup stays complete after a withdrawn
 * age check, so that contacts and Delete all data remain reachable.
 */
export function selectSetupStep(state) {
  const account = selectAccount(state);
  if (selectProfiles(state).length > 0) {
    return 'complete';
  }
  if (!account?.ageVerified) {
    return 'welcome';
  }
  return account.hasCompletedPermissions ? 'profile' : 'permissions';
}
