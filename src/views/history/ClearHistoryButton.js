import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Dialog} from '../../components/Dialog';
import {IconButton} from '../../components/IconButton';
import {selectEncounters} from '../../redux/history/historySlice';
import {clearHistory} from '../../redux/history/historyThunks';
import {useSafeDispatch} from '../shared/useSafeDispatch';

export function ClearHistoryButton() {
  const {t} = useTranslation();
  const safeDispatch = useSafeDispatch();
  const hasEncounters = useSelector(
    state => selectEncounters(state).length > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    safeDispatch(clearHistory());
  }

  return (
    <>
      {hasEncounters && (
        <IconButton
          icon="delete-sweep-outline"
          label={t('history.clear.action')}
          variant="header"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Dialog
          icon="delete-sweep-outline"
          title={t('history.clear.title')}
          message={t('history.clear.message')}
          confirmLabel={t('history.clear.action')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
