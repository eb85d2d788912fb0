import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Spinner} from '../../components/Spinner';
import {useTheme} from '../../components/ThemeProvider';
import {AppMark} from './AppMark';

/** Continues the native launch screen while the stored data opens or is erased. */
export function LaunchScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View style={[styles.screen, {backgroundColor: colors.header}]}>
      <View style={styles.half} />
      <AppMark />
      <View style={styles.half}>
        <AppText variant="title" color="onHeader">
          {t('common.appName')}
        </AppText>
        <Spinner color="onHeader" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', gap: spacing.medium},
  half: {flex: 1, alignItems: 'center', gap: spacing.large},
});
