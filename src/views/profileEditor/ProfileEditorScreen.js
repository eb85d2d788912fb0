import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {useSnackbar} from '../../components/SnackbarProvider';
import {selectProfile} from '../../redux/profiles/profilesSlice';
import {DiscardDialog} from '../parts/DiscardDialog';
import {useProfileSwitch} from '../parts/useProfileSwitch';
import {ProfileForm} from './ProfileForm';
import {useProfileDraft} from './useProfileDraft';

/** Edits the profile with the route's `profileId`, or adds a profile when there is none. */
export function ProfileEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const activateProfile = useProfileSwitch();
  const profile = useSelector(state =>
    selectProfile(state, route.params?.profileId),
  );
  const form = useProfileDraft(profile);
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasChanges, ({data: {action}}) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function handleSaved(profileId) {
    isSavedRef.current = true;
    navigation.goBack();
    if (profile) {
      showSnackbar({message: t('profileEditor.saved')});
    } else {
      showSnackbar({
        message: t('profileEditor.created'),
        actionLabel: t('profileEditor.switchAction'),
        onAction: () => activateProfile(profileId),
      });
    }
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <>
      <ProfileForm
        form={form}
        header={
          <Header
            title={
              profile
                ? t('profileEditor.editTitle')
                : t('profileEditor.createTitle')
            }
            onBack={() => navigation.goBack()}
          />
        }
        hasNameField={!profile}
        onSaved={handleSaved}
      />
      {blockedAction && (
        <DiscardDialog
          message={t('profileEditor.discard.profileMessage')}
          onDiscard={discardChanges}
          onKeepEditing={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
