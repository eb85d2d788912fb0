import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Chip} from './Chip';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useTheme} from './ThemeProvider';
import {useAnnouncement} from './useAnnouncement';

const TONES = {
  warning: {background: 'warningContainer', foreground: 'onWarningContainer'},
  error: {background: 'errorContainer', foreground: 'error'},
  info: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  header: {background: 'headerChip', foreground: 'onHeader'},
};

/**
 * A banner in `tone` 'warning', 'error', 'info' or 'header'. It announces its `title` once.
 * The action is beside a lone title, and below a `message` or large text.
 */
export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const {background, foreground} = TONES[tone];
  const isActionBelow = Boolean(message) || isLargeText;
  const action = actionLabel ? (
    <Chip label={actionLabel} variant="primary" onPress={onAction} />
  ) : null;
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.notice,
        isActionBelow && styles.topAligned,
        {backgroundColor: colors[background]},
        style,
      ]}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={foreground} />
        </View>
      )}
      <View style={styles.body}>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
        {isActionBelow && action}
      </View>
      {!isActionBelow && action}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  topAligned: {alignItems: 'flex-start'},
  icon: {paddingVertical: spacing.small},
  body: {flex: 1, alignItems: 'flex-start'},
  text: {alignSelf: 'stretch', gap: 2, paddingVertical: spacing.small},
  dismissButton: {
    marginHorizontal: -spacing.compact,
    marginVertical: -spacing.tiny,
  },
});
