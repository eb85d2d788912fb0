import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {renameProfile} from '../../redux/profiles/profileThunks';
import {ProfileNameField} from '../parts/ProfileNameField';
import {useSafeDispatch} from '../parts/useSafeDispatch';

export function RenameProfileDialog({profile, onClose}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const [name, setName] = useState(profile.name);
  const [errorCode, setErrorCode] = useState(null);

  function changeName(nextName) {
    setName(nextName);
    setErrorCode(null);
  }

  async function submitName() {
    const {isOk, value} = await dispatchSafely(renameProfile(profile.id, name));
    if (value?.error) {
      setErrorCode(value.error);
    } else if (isOk) {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('profile.rename.title')}
      confirmLabel={t('common.save')}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <ProfileNameField
        value={name}
        errorCode={errorCode}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
