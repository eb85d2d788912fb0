import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useTheme} from './ThemeProvider';

/**
 * The bar at the top of a screen; it extends under the status bar.
 * `onBack` adds a back arrow and `onClose` a cross; either makes the title smaller.
 * `actions` are controls at the end, in a 'header' variant. Large text drops `subtitle`.
 */
export function Header({title, overline, subtitle, onBack, onClose, actions}) {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const insets = useSafeAreaInsets();
  const hasNavigation = Boolean(onBack || onClose);

  return (
    <View
      style={[
        styles.header,
        {backgroundColor: colors.header, paddingTop: insets.top + spacing.tiny},
      ]}
    >
      {overline ? (
        <AppText variant="secondary" color="onHeader" style={styles.overline}>
          {overline}
        </AppText>
      ) : null}
      <View style={[styles.bar, overline && styles.barWithOverline]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            variant="header"
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="header"
            onPress={onClose}
          />
        )}
        <View style={[styles.title, !hasNavigation && styles.inset]}>
          {title ? (
            <AppText
              role="heading"
              variant={hasNavigation ? 'heading' : 'title'}
              numberOfLines={hasNavigation ? 1 : undefined}
              color="onHeader"
            >
              {title}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {subtitle && !isLargeText ? (
        <AppText variant="secondary" color="onHeader" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.tiny, paddingBottom: spacing.tiny},
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  barWithOverline: {marginBottom: spacing.tiny},
  title: {flex: 1},
  inset: {paddingHorizontal: spacing.compact},
  overline: {
    paddingHorizontal: spacing.compact,
    marginTop: spacing.small,
    marginBottom: -spacing.tiny,
  },
  subtitle: {
    paddingHorizontal: spacing.compact,
    marginTop: -spacing.tiny,
    marginBottom: spacing.compact,
  },
});
