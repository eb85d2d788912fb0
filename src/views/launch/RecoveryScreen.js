import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {BlockingMessage, GradientScreen} from '../../components/GradientScreen';
import {deleteAllData, loadApp} from '../../redux/app/appThunks';
import {DestructiveActionDialog} from '../parts/DestructiveActionDialog';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Shown when the key or the database cannot be read. Nothing is erased without confirmation. */
export function RecoveryScreen() {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  return (
    <GradientScreen
      footer={
        <>
          <Button
            label={t('common.retry')}
            variant="headerButton"
            onPress={() => dispatchSafely(loadApp())}
          />
          <Button
            label={t('launch.recovery.erase')}
            variant="header"
            onPress={() => setIsEraseOpen(true)}
          />
        </>
      }
    >
      <BlockingMessage
        icon="lock-alert-outline"
        title={t('launch.recovery.title')}
        message={t('launch.recovery.message')}
      />
      {isEraseOpen && (
        <DestructiveActionDialog
          icon="delete-outline"
          title={t('launch.eraseDialog.title')}
          message={t('launch.eraseDialog.message')}
          confirmLabel={t('launch.eraseDialog.confirm')}
          createThunk={deleteAllData}
          onClose={() => setIsEraseOpen(false)}
        />
      )}
    </GradientScreen>
  );
}
