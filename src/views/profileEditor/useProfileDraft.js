import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/SnackbarProvider';
import {MAX_PROFILE_COUNT} from '../../domain/limits';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {createProfile, updateProfile} from '../../redux/profiles/profileThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

const EMPTY_DRAFT = {username: '', photoThumb: null, interests: [], fields: []};

function createDraft(profile, initialName) {
  if (!profile) {
    return {...EMPTY_DRAFT, name: initialName};
  }
  const {username, photoThumb, interests, fields} = profile;
  return {username, photoThumb, interests, fields};
}

/**
 * Holds the edits to `profile`, or to a new profile named `initialName` when `profile` is null.
 * `errors` has an error code for each draft key that the last save refused.
 * `saveDraft` resolves the profile's ID, or null after a refusal or a failure, which keep the draft.
 */
export function useProfileDraft(profile, initialName = '') {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const [initialDraft] = useState(() => createDraft(profile, initialName));
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState({});
  const [isSaving, setIsSaving] = useState(false);

  function changeDraft(key, value) {
    setDraft(currentDraft => ({...currentDraft, [key]: value}));
    setErrors(currentErrors => ({...currentErrors, [key]: undefined}));
  }

  async function saveDraft() {
    setErrors({});
    setIsSaving(true);
    const {value: result = {}} = await dispatchSafely(
      profile ? updateProfile(profile.id, draft) : createProfile(draft),
    );
    setIsSaving(false);
    dispatchSafely(triggerHaptic(result.profileId ? 'success' : 'warning'));
    if (result.errors) {
      setErrors(result.errors);
    } else if (result.error) {
      showSnackbar({
        message: t(`profile.errors.${result.error}`, {max: MAX_PROFILE_COUNT}),
      });
    }
    return result.profileId ?? null;
  }

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  return {draft, errors, hasChanges, isSaving, changeDraft, saveDraft};
}
