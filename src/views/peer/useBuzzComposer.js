import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useSnackbar} from '../../components/SnackbarProvider';
import {
  buzzDraftChanged,
  selectBuzzDraft,
} from '../../redux/buzzes/buzzesSlice';
import {sendBuzz} from '../../redux/buzzes/sendBuzz';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {selectPeer} from '../../redux/radar/radarSlice';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/**
 * The state of the buzz sheet for `person`, which outlives the sheet. `draft` is null until edited,
 * outlives the screen, and is cleared by a delivery. `refusal` is the `{error, waitMinutes}` of the last attempt;
 * `error` is one of `sendBuzz`, or 'failed'.
 */
export function useBuzzComposer({peerId, card}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const isReachable = useSelector(
    state => selectPeer(state, peerId)?.isConnectable ?? false,
  );
  const draft = useSelector(state => selectBuzzDraft(state, peerId));
  const [isOpen, setIsOpen] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [refusal, setRefusal] = useState(null);
  // The sheet can be closed while a buzz is on its way.
  const isOpenRef = useRef(false);

  function setSheetOpen(shouldOpen) {
    isOpenRef.current = shouldOpen;
    setIsOpen(shouldOpen);
    setRefusal(null);
  }

  function changeDraft(text) {
    dispatch(buzzDraftChanged({peerId, text}));
    setRefusal(null);
  }

  function handleResult({status, error, waitMinutes}) {
    const {username} = card;
    dispatchSafely(
      triggerHaptic(status === 'delivered' ? 'success' : 'warning'),
    );
    if (status === 'delivered') {
      setSheetOpen(false);
      changeDraft(null);
      showSnackbar({message: t('buzz.delivered', {username})});
    } else if (error === 'pro_required') {
      setSheetOpen(false);
      navigation.navigate('Paywall');
    } else if (isOpenRef.current) {
      setRefusal({error: error ?? 'failed', waitMinutes});
    } else {
      showSnackbar({message: t('buzz.notDelivered', {username})});
    }
  }

  async function sendText(text) {
    setRefusal(null);
    setIsSending(true);
    const {isOk, value} = await dispatchSafely(sendBuzz(peerId, text));
    setIsSending(false);
    if (isOk) {
      handleResult(value);
    }
  }

  return {
    isReachable,
    isOpen,
    draft,
    isSending,
    refusal,
    openSheet: () => setSheetOpen(true),
    closeSheet: () => setSheetOpen(false),
    changeDraft,
    sendText,
  };
}
