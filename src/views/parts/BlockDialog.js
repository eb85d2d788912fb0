import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useSnackbar} from '../../components/SnackbarProvider';
import {blockPerson} from '../../redux/blocks/blockThunks';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {useSafeDispatch} from './useSafeDispatch';

/** Asks whether to block `person`, and does so. It stays open if the block cannot be stored. */
export function BlockDialog({person, onClose}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const [isBlocking, setIsBlocking] = useState(false);
  const {username} = person.card;

  async function confirmBlock() {
    setIsBlocking(true);
    const {isOk, value} = await dispatchSafely(blockPerson(person.peerId));
    setIsBlocking(false);
    if (!isOk) {
      return;
    }
    onClose();
    if (value.error) {
      showSnackbar({message: t('common.actionFailed')});
    } else {
      dispatchSafely(triggerHaptic('warning'));
      showSnackbar({message: t('peer.block.done', {username})});
    }
  }

  return (
    <Dialog
      icon="cancel"
      title={t('peer.block.title', {username})}
      message={t('peer.block.message')}
      confirmLabel={t('peer.block.action')}
      isDestructive
      isLoading={isBlocking}
      onConfirm={confirmBlock}
      onCancel={onClose}
    />
  );
}
