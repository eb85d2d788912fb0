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
import {formatTime} from '../shared/formatDate';
import {useSafeDispatch} from '../shared/useSafeDispatch';
import {Countdown, splitMinutes} from './Countdown';

function useEncounterActions(encounter, isSaved) {
  const {t} = useTranslation();
  const safeDispatch = useSafeDispatch();
  const showSnackbar = useSnackbar();

  async function handleSave() {
    const {value} = await safeDispatch(
      saveContact(encounter.peerId, {isFromHistory: true}),
    );
    if (value?.contactId) {
      showSnackbar({
        message: t('history.savedMessage', {username: encounter.card.username}),
      });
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
    onPress: () => safeDispatch(deleteEncounter(encounter)),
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

  const title = suffix
    ? t('lists.namesake', {username: card.username, suffix})
    : card.username;
  const details = [
    isNearby ? t('history.nearbyNow') : formatTime(encounter.firstSeenAt, t),
    isSaved
      ? t('history.saved')
      : sharedCount > 0 && t('history.inCommon', {count: sharedCount}),
  ].filter(Boolean);
  const countdownLabel = t(
    'history.countdown.label',
    splitMinutes(remainingMinutes),
  );
  const countdown = <Countdown remainingMinutes={remainingMinutes} />;

  return (
    <SwipeableRow
      accessibilityHint={countdownLabel}
      leading={<Avatar username={card.username} thumb={card.thumb} />}
      title={title}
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
