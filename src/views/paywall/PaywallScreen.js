import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {BlockingMessage, GradientScreen} from '../../components/GradientScreen';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {useTheme} from '../../components/ThemeProvider';
import {selectIsOnline} from '../../redux/device/deviceSlice';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {
  loadProducts,
  purchaseProduct,
  restorePurchases,
} from '../../redux/pro/proThunks';
import {BillingNotice} from '../parts/BillingNotice';
import {useBillingRequest} from '../parts/useBillingRequest';
import {ProBenefits} from './ProBenefits';
import {ProductPicker} from './ProductPicker';

export function PaywallScreen({navigation}) {
  const {t} = useTranslation();
  const hasProAccess = useSelector(selectHasProAccess);

  if (!hasProAccess) {
    return <ProOffer onClose={navigation.goBack} />;
  }
  return (
    <GradientScreen
      footer={
        <Button
          label={t('paywall.success.action')}
          variant="headerButton"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <BlockingMessage
        icon="star-four-points"
        title={t('paywall.success.title')}
        message={t('paywall.success.message')}
      />
    </GradientScreen>
  );
}

/** Returns `{products}`, `{error}` or, while loading, neither. Loads again when connectivity changes. */
function useProducts() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});

  const reload = useCallback(async () => {
    setResult({});
    setResult(await dispatch(loadProducts()));
  }, [dispatch]);

  useEffect(() => {
    reload();
  }, [isOnline, reload]);
  return {products: result.value, error: result.error, reload};
}

function ProOffer({onClose}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const scrollViewRef = useRef(null);
  const {products, error: loadError, reload} = useProducts();
  const {
    pendingRequest,
    error: requestError,
    sendRequest,
  } = useBillingRequest();
  const [chosenId, setChosenId] = useState(null);
  const productId = chosenId ?? products?.[0]?.id;
  const hasStore = loadError !== 'not_configured';
  const error = requestError ?? loadError;

  // With large text the buttons follow the prices; pinned, they would offer Buy with no price in view.
  const buttons = hasStore && (
    <>
      {loadError ? (
        <Button label={t('common.retry')} onPress={reload} />
      ) : (
        <Button
          label={t('paywall.buy')}
          isDisabled={!productId || pendingRequest === 'restore'}
          isLoading={pendingRequest === 'purchase'}
          onPress={() => sendRequest('purchase', purchaseProduct(productId))}
        />
      )}
      <Button
        label={t('paywall.restore')}
        variant="text"
        isLoading={pendingRequest === 'restore'}
        onPress={() => sendRequest('restore', restorePurchases())}
      />
    </>
  );

  // The notice is below the benefits, which fill a small screen.
  useEffect(() => {
    if (error) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [error]);

  return (
    <Screen
      header={<Header onClose={onClose} />}
      hero={<ProBenefits />}
      footer={!isLargeText && buttons}
      scrollViewRef={scrollViewRef}
    >
      {!products && !loadError && (
        <View style={styles.loading}>
          <Spinner aria-hidden />
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('paywall.loading')}
          </AppText>
        </View>
      )}
      {products && (
        <View style={styles.offer}>
          <ProductPicker
            products={products}
            selectedId={productId}
            onSelect={setChosenId}
          />
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('paywall.terms')}
          </AppText>
        </View>
      )}
      {error && <BillingNotice error={error} />}
      {isLargeText && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: {gap: spacing.small},
  loading: {gap: spacing.compact, paddingVertical: spacing.large},
});
