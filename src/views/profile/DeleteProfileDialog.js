import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Dialog} from '../../components/Dialog';
import {selectActiveProfile} from '../../redux/profiles/profilesSlice';
import {deleteProfile} from '../../redux/profiles/profileThunks';
import {useSafeDispatch} from '../shared/useSafeDispatch';

export function DeleteProfileDialog({profile, onClose}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const isActive = useSelector(selectActiveProfile)?.id === profile.id;

  function confirmDeletion() {
    onClose();
    dispatchSafely(deleteProfile(profile.id));
  }

  return (
    <Dialog
      icon="delete-outline"
      title={t('profile.delete.title', {name: profile.name})}
      message={
        isActive
          ? t('profile.delete.activeMessage')
          : t('profile.delete.message')
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
