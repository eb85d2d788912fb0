import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useSnackbar} from '../../components/SnackbarProvider';
import {Spinner} from '../../components/Spinner';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {
  openSubscriptionManagement,
  restorePurchases,
} from '../../redux/pro/proThunks';
import {BillingNotice} from '../parts/BillingNotice';
import {useProExpiryText} from '../parts/SubscriptionRow';
import {useBillingRequest} from '../parts/useBillingRequest';

export function SubscriptionScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const hasProAccess = useSelector(selectHasProAccess);
  const expiryText = useProExpiryText();
  const {pendingRequest, error, sendRequest} = useBillingRequest();

  async function handleManage() {
    const result = await dispatch(openSubscriptionManagement());
    if (result.error) {
      const isOffline = result.error === 'offline';
      showSnackbar({
        message: t(
          isOffline
            ? 'settings.subscription.storeOffline'
            : 'settings.subscription.storeUnavailable',
        ),
      });
    }
  }

  async function handleRestore() {
    if (await sendRequest('restore', restorePurchases())) {
      showSnackbar({message: t('paywall.restored')});
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t('settings.subscription.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {hasProAccess ? (
        <EmptyState
          icon="star-four-points"
          title={t('settings.subscription.active')}
          message={expiryText}
        />
      ) : (
        <EmptyState
          icon="star-four-points-outline"
          title={t('settings.subscription.free')}
          message={t('settings.subscription.freeDescription')}
          actionLabel={t('settings.subscription.seePro')}
          onAction={() => navigation.navigate('Paywall')}
        />
      )}
      <Card>
        <ListRow
          icon="store-outline"
          title={t('settings.subscription.manage')}
          subtitle={t('settings.subscription.manageDescription')}
          trailingIcon="open-in-new"
          onPress={handleManage}
        />
        <ListRow
          icon="restore"
          title={t('paywall.restore')}
          subtitle={t('settings.subscription.restoreDescription')}
          aria-busy={pendingRequest !== null}
          trailing={pendingRequest && <Spinner aria-hidden />}
          onPress={handleRestore}
        />
      </Card>
      {error && <BillingNotice error={error} />}
    </Screen>
  );
}
