import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {openContact} from '../../redux/contacts/contactThunks';
import {selectOpenContact} from '../../redux/contacts/contactsSlice';
import {FieldList} from '../parts/FieldList';
import {useSafeDispatch} from '../parts/useSafeDispatch';
import {ContactSummary} from './ContactSummary';
import {MeetingPosition} from './MeetingPosition';
import {NoteEditor} from './NoteEditor';
import {ShareButton} from './ShareButton';
import {useDeleteContacts} from './useDeleteContacts';

export function ContactDetailScreen({navigation, route}) {
  const {contactId} = route.params;
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const deleteWithUndo = useDeleteContacts();
  const contact = useSelector(state => selectOpenContact(state, contactId));
  const [isGone, setIsGone] = useState(false);

  // The store holds one open contact, so it is loaded again after another detail screen closes.
  useEffect(() => {
    async function loadContact() {
      const {isOk, value} = await dispatchSafely(openContact(contactId));
      setIsGone(!isOk || Boolean(value.error));
    }
    loadContact();
    return navigation.addListener('focus', loadContact);
  }, [contactId, navigation, dispatchSafely]);

  useEffect(() => {
    if (isGone) {
      navigation.goBack();
    }
  }, [isGone, navigation]);

  return (
    <Screen
      header={
        <Header
          title={t('contacts.detail.title')}
          onBack={navigation.goBack}
          actions={<ShareButton contactIds={[contactId]} />}
        />
      }
    >
      {contact && (
        <>
          <ContactSummary contact={contact} />
          <NoteEditor contact={contact} />
          <MeetingPosition contact={contact} />
          {contact.card.fields.length > 0 && (
            <Section title={t('contacts.detail.links')}>
              <FieldList fields={contact.card.fields} />
            </Section>
          )}
          <Button
            label={t('contacts.detail.delete')}
            icon="delete-outline"
            variant="dangerText"
            onPress={async () => setIsGone(await deleteWithUndo([contactId]))}
          />
        </>
      )}
    </Screen>
  );
}
