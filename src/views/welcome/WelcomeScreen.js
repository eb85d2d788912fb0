import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {FeatureRow} from '../../components/FeatureRow';
import {AgeGate} from './AgeGate';
import {WelcomeArtwork} from './WelcomeArtwork';

const FEATURE_ICONS = {
  offline: 'bluetooth',
  choice: 'eye-off-outline',
  privacy: 'lock-outline',
};

export function WelcomeScreen() {
  const {t} = useTranslation();

  return (
    <AgeGate
      footnote={
        <AppText
          variant="secondary"
          color="onHeader"
          isCentered
          style={styles.footnote}
        >
          {t('welcome.adultsOnly')}
        </AppText>
      }
    >
      <WelcomeArtwork />
      <View>
        <AppText role="heading" variant="display" color="onHeader">
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" color="onHeader">
          {t('welcome.tagline')}
        </AppText>
      </View>
      <View style={styles.features}>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <FeatureRow
            key={feature}
            icon={icon}
            title={t(`welcome.features.${feature}.title`)}
            description={t(`welcome.features.${feature}.description`)}
            isOnHeader
          />
        ))}
      </View>
    </AgeGate>
  );
}

const styles = StyleSheet.create({
  features: {gap: spacing.medium},
  footnote: {marginTop: spacing.tiny},
});
