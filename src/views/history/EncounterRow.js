import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../components/Avatar';
import {useSnackbar} from '../../components/SnackbarProvider';
import {SwipeableRow} from '../../components/SwipeableRow';
import {useTheme} from '../../components/ThemeProvider';
import {getSharedInterests} from '../../domain/interests';
import {MINUTE_MS} from '../../domain/limits';
import {selectIsPeerSaved} from '../../redux/contacts/contactsSlice';
import {saveContact} from '../../redux/contacts/saveContact';
import {deleteEncounter} from '../../redux/history/historyThunks';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {selectPeer} from '../../redux/radar/radarSlice';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatTime} from '../parts/formatDate';
import {formatName} from '../parts/formatName';
import {useSafeDispatch} from '../parts/useSafeDispatch';
import {Countdown} from './Countdown';

function useEncounterActions(encounter, isSaved) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const {username} = encounter.card;

  async function handleSave() {
    const {value} = await dispatchSafely(
      saveContact(encounter.peerId, {isFromHistory: true}),
    );
    if (value?.contactId) {
      showSnackbar({message: t('history.savedMessage', {username})});
    }
  }

  async function handleDelete() {
    const {isOk} = await dispatchSafely(deleteEncounter(encounter));
    if (isOk) {
      showSnackbar({message: t('history.deletedMessage', {username})});
    }
  }

  const saveAction = {
    name: 'save',
    label: t('common.save'),
    icon: 'account-plus-outline',
    variant: 'tonal',
    onPress: handleSave,
  };
  const deleteAction = {
    name: 'delete',
    label: t('common.delete'),
    icon: 'delete-outline',
    variant: 'danger',
    onPress: handleDelete,
  };
  return isSaved ? [deleteAction] : [saveAction, deleteAction];
}

function EncounterRowContent({encounter, suffix}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLargeText} = useTheme();
  const {peerId, card} = encounter;
  const isNearby = useSelector(state => selectPeer(state, peerId) !== null);
  const isSaved = useSelector(state => selectIsPeerSaved(state, peerId));
  const sharedCount = getSharedInterests(
    card.interests,
    useSelector(selectOwnInterests),
  ).length;
  const remainingMinutes = useSelector(state =>
    Math.ceil(
      (encounter.expiresAt -
        Math.max(selectNowMs(state), encounter.firstSeenAt)) /
        MINUTE_MS,
    ),
  );
  const swipeActions = useEncounterActions(encounter, isSaved);

  const details = [
    isNearby ? t('history.nearbyNow') : formatTime(encounter.firstSeenAt, t),
    isSaved
      ? t('history.saved')
      : sharedCount > 0 && t('history.inCommon', {count: sharedCount}),
  ].filter(Boolean);
  const countdown = <Countdown remainingMinutes={remainingMinutes} />;

  return (
    <SwipeableRow
      leading={<Avatar username={card.username} thumb={card.thumb} />}
      title={formatName(card.username, suffix, t)}
      isTitleTruncated
      subtitle={details.join(t('lists.separator'))}
      trailing={!isLargeText && countdown}
      swipeActions={swipeActions}
      onPress={() =>
        navigation.navigate('PeerDetail', {peerId, isFromHistory: true})
      }
    >
      {isLargeText && countdown}
    </SwipeableRow>
  );
}

export const EncounterRow = memo(EncounterRowContent);
