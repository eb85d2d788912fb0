import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Spinner} from '../../components/Spinner';
import {removeContactPosition} from '../../redux/contacts/contactThunks';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {DestructiveActionDialog} from '../parts/DestructiveActionDialog';
import {PositionCard} from './PositionCard';

export function MeetingPosition({contact}) {
  const {t} = useTranslation();
  const removeButton = <RemovePositionButton contactId={contact.id} />;

  return (
    <Section title={t('contacts.position.title')}>
      {contact.position ? (
        <PositionCard position={contact.position} removeButton={removeButton} />
      ) : (
        <Card>
          <MissingPositionRow contact={contact} removeButton={removeButton} />
        </Card>
      )}
    </Section>
  );
}

function MissingPositionRow({contact, removeButton}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasProAccess = useSelector(selectHasProAccess);
  const openPaywall = () => navigation.navigate('Paywall');

  if (contact.isLocating) {
    return (
      <ListRow
        icon="crosshairs-gps"
        title={t('contacts.position.locating')}
        trailing={<Spinner aria-hidden />}
      />
    );
  }
  if (contact.hasLockedPosition) {
    return (
      <ListRow
        icon="lock-outline"
        title={t('contacts.position.locked.title')}
        subtitle={t('contacts.position.locked.message')}
        onPress={openPaywall}
        action={removeButton}
        isActionCompact
      />
    );
  }
  if (hasProAccess) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        title={t('contacts.position.none.title')}
        subtitle={t('contacts.position.none.message')}
      />
    );
  }
  return (
    <ListRow
      icon="map-marker-outline"
      title={t('contacts.position.upsell.title')}
      subtitle={t('contacts.position.upsell.message')}
      trailingIcon="chevron-right"
      onPress={openPaywall}
    />
  );
}

function RemovePositionButton({contactId}) {
  const {t} = useTranslation();

  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="map-marker-remove-outline"
        label={t('contacts.position.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DestructiveActionDialog
          icon="map-marker-remove-outline"
          title={t('contacts.position.remove.title')}
          message={t('contacts.position.remove.message')}
          confirmLabel={t('contacts.position.remove.action')}
          createThunk={() => removeContactPosition(contactId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
