import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectProExpiresAt} from '../../redux/account/accountSlice';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatDate} from './formatDate';
import {NavigationRow} from './NavigationRow';

/** Returns "Until 10 February" for a subscription with an end date, and null otherwise. */
export function useProExpiryText() {
  const {t} = useTranslation();

  return useSelector(state => {
    const expiresAt = selectProExpiresAt(state);
    return selectHasProAccess(state) && expiresAt !== null
      ? t('settings.subscription.until', {
          date: formatDate(expiresAt, selectNowMs(state), t),
        })
      : null;
  });
}

export function SubscriptionRow() {
  const {t} = useTranslation();
  const hasProAccess = useSelector(selectHasProAccess);
  const expiryText = useProExpiryText();

  return (
    <NavigationRow
      icon="star-four-points-outline"
      title={t('settings.subscription.title')}
      subtitle={hasProAccess ? expiryText : t('settings.subscription.free')}
      routeName="Subscription"
    />
  );
}
