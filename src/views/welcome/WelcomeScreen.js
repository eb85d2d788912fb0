import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {FeatureRow} from '../../components/FeatureRow';
import {useTheme} from '../../components/ThemeProvider';
import {AgeGate} from './AgeGate';
import {WelcomeArtwork} from './WelcomeArtwork';

const FEATURE_ICONS = {
  offline: 'bluetooth',
  choice: 'eye-off-outline',
  privacy: 'lock-outline',
};

export function WelcomeScreen() {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const adultsOnlyNote = (
    <AppText
      variant="secondary"
      color="onHeader"
      isCentered={!isLargeText}
      style={styles.footnote}
    >
      {t('welcome.adultsOnly')}
    </AppText>
  );

  return (
    <AgeGate footnote={!isLargeText && adultsOnlyNote}>
      <WelcomeArtwork />
      <View>
        <AppText role="heading" variant="display" color="onHeader">
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" color="onHeader">
          {t('welcome.tagline')}
        </AppText>
        {isLargeText && adultsOnlyNote}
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
  features: {gap: spacing.medium, marginBottom: spacing.compact},
  footnote: {marginTop: spacing.tiny},
});
