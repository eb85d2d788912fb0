import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {useSnackbar} from '../../components/SnackbarProvider';
import {selectIsPeerSaved} from '../../redux/contacts/contactsSlice';
import {findContactId} from '../../redux/contacts/contactThunks';
import {saveContact} from '../../redux/contacts/saveContact';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Saves the person with `peerId`, and from then on opens their contact. */
export function SaveContactButton({peerId, isFromHistory}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const isSaved = useSelector(state => selectIsPeerSaved(state, peerId));

  async function savePerson() {
    const {value} = await dispatchSafely(saveContact(peerId, {isFromHistory}));
    if (value?.contactId) {
      dispatchSafely(triggerHaptic('success'));
      showSnackbar({message: t('peer.contact.saved')});
    }
  }

  async function showContact() {
    const {value: contactId} = await dispatchSafely(findContactId(peerId));
    if (contactId) {
      navigation.navigate('ContactDetail', {contactId});
    }
  }

  return (
    <Button
      label={t(isSaved ? 'peer.contact.view' : 'peer.contact.save')}
      icon={isSaved ? 'account-check' : 'account-plus-outline'}
      variant="tonal"
      onPress={isSaved ? showContact : savePerson}
    />
  );
}
