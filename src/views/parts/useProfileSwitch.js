import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useSnackbar} from '../../components/SnackbarProvider';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {selectProfile} from '../../redux/profiles/profilesSlice';
import {switchProfile} from '../../redux/profiles/profileThunks';
import {useSafeDispatch} from './useSafeDispatch';

/** Returns a function that activates the profile with `profileId` and reports the outcome. */
export function useProfileSwitch() {
  const {t} = useTranslation();
  const store = useStore();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();

  return async function activateProfile(profileId) {
    const {isOk, value} = await dispatchSafely(switchProfile(profileId));
    if (!isOk) {
      return;
    }
    if (value.error) {
      showSnackbar({message: t(`profile.errors.${value.error}`)});
      return;
    }
    const {name} = selectProfile(store.getState(), profileId);
    dispatchSafely(triggerHaptic('selection'));
    showSnackbar({message: t('profile.switched', {name})});
  };
}
