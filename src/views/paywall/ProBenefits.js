import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {FeatureRow} from '../../components/FeatureRow';
import {Hero} from '../../components/Hero';
import {MAX_PROFILE_COUNT} from '../../domain/limits';
import {selectPlatform} from '../../redux/device/deviceSlice';

const BENEFIT_ICONS = {
  background: 'radar',
  history: 'history',
  buzz: 'hand-wave',
  profiles: 'account-switch-outline',
  positions: 'map-marker-outline',
};

export function ProBenefits() {
  const {t} = useTranslation();
  const platform = useSelector(selectPlatform);

  return (
    <Hero style={styles.hero}>
      <View>
        <AppText role="heading" variant="title" color="onHeader">
          {t('paywall.title')}
        </AppText>
        <AppText color="onHeader">{t('paywall.tagline')}</AppText>
      </View>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <FeatureRow
          key={benefit}
          icon={icon}
          title={t(`paywall.benefits.${benefit}.title`, {
            maxProfileCount: MAX_PROFILE_COUNT,
          })}
          description={t(`paywall.benefits.${benefit}.description`, {
            context: platform,
          })}
          isOnHeader
        />
      ))}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {gap: spacing.compact, paddingHorizontal: spacing.large},
});
