import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/SnackbarProvider';
import {
  deleteContacts,
  restoreContacts,
} from '../../redux/contacts/contactThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Returns a function that deletes `contactIds`, offers Undo, and resolves whether it succeeded. */
export function useDeleteContacts() {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();

  return useCallback(
    async contactIds => {
      const {isOk, value} = await dispatchSafely(deleteContacts(contactIds));
      if (isOk && value.contacts.length > 0) {
        const {contacts} = value;
        showSnackbar({
          message: t('contacts.deleted', {
            count: contacts.length,
            username: contacts[0].card.username,
          }),
          actionLabel: t('contacts.undo'),
          onAction: () => dispatchSafely(restoreContacts(contacts)),
        });
      }
      return isOk;
    },
    [dispatchSafely, showSnackbar, t],
  );
}
