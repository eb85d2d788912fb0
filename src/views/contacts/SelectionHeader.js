import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../components/useAnnouncement';
import {ShareButton} from './ShareButton';
import {useDeleteContacts} from './useDeleteContacts';

export function SelectionHeader({selectedIds, subtitle, onClose}) {
  const {t} = useTranslation();
  const deleteWithUndo = useDeleteContacts();
  const title = t('contacts.selectedCount', {count: selectedIds.length});
  useAnnouncement(title);

  async function handleDelete() {
    if (await deleteWithUndo(selectedIds)) {
      onClose();
    }
  }

  return (
    <Header
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      actions={
        selectedIds.length > 0 && (
          <>
            <ShareButton contactIds={selectedIds} />
            <IconButton
              icon="delete-outline"
              label={t('common.delete')}
              variant="header"
              onPress={handleDelete}
            />
          </>
        )
      }
    />
  );
}
