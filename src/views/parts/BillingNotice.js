import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

const ICONS = {
  offline: 'wifi-off',
  refused: 'credit-card-off-outline',
  not_configured: 'store-off-outline',
  nothing_to_restore: 'information-outline',
};

export function BillingNotice({error}) {
  const {t} = useTranslation();

  return (
    <Notice
      icon={ICONS[error]}
      tone={error === 'refused' ? 'error' : 'warning'}
      title={t(`paywall.errors.${error}.title`)}
      message={t(`paywall.errors.${error}.message`)}
    />
  );
}
