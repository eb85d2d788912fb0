import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {shareContacts} from '../../redux/contacts/contactThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** A header button that shares `contactIds` as vCards. */
export function ShareButton({contactIds}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();

  return (
    <IconButton
      icon="share-variant"
      label={t('contacts.share')}
      variant="header"
      onPress={() => dispatchSafely(shareContacts(contactIds))}
    />
  );
}
