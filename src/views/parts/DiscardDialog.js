import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';

export function DiscardDialog({message, onDiscard, onKeepEditing}) {
  const {t} = useTranslation();

  return (
    <Dialog
      icon="pencil-off-outline"
      title={t('profileEditor.discard.title')}
      message={message}
      confirmLabel={t('profileEditor.discard.confirm')}
      cancelLabel={t('profileEditor.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
