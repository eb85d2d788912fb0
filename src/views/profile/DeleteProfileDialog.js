import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectActiveProfile} from '../../redux/profiles/profilesSlice';
import {deleteProfile} from '../../redux/profiles/profileThunks';
import {DestructiveActionDialog} from '../parts/DestructiveActionDialog';

export function DeleteProfileDialog({profile, onClose}) {
  const {t} = useTranslation();

  const isActive = useSelector(selectActiveProfile)?.id === profile.id;

  return (
    <DestructiveActionDialog
      icon="delete-outline"
      title={t('profile.delete.title', {name: profile.name})}
      message={
        isActive
          ? t('profile.delete.activeMessage')
          : t('profile.delete.message')
      }
      confirmLabel={t('common.delete')}
      createThunk={() => deleteProfile(profile.id)}
      onClose={onClose}
    />
  );
}
