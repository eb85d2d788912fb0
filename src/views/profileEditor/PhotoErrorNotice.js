import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {openSystemSettings} from '../../redux/device/deviceThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

export function PhotoErrorNotice({errorCode, onDismiss}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();

  return (
    <Notice
      icon="image-off-outline"
      tone="error"
      title={t(`profileEditor.photo.errors.${errorCode}.title`)}
      message={t(`profileEditor.photo.errors.${errorCode}.message`)}
      actionLabel={
        errorCode === 'permission_denied' ? t('common.openSettings') : undefined
      }
      onAction={() => dispatchSafely(openSystemSettings())}
      onDismiss={onDismiss}
    />
  );
}
