import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {selectEncounters} from '../../redux/history/historySlice';
import {clearHistory} from '../../redux/history/historyThunks';
import {DestructiveActionDialog} from '../parts/DestructiveActionDialog';

export function ClearHistoryButton() {
  const {t} = useTranslation();

  const hasEncounters = useSelector(
    state => selectEncounters(state).length > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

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
        <DestructiveActionDialog
          icon="delete-sweep-outline"
          title={t('history.clear.title')}
          message={t('history.clear.message')}
          confirmLabel={t('history.clear.action')}
          createThunk={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
