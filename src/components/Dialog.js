import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, shadows, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Divider} from './Card';
import {IconTile} from './IconTile';
import {Overlay} from './Overlay';
import {useTheme} from './ThemeProvider';
import {FADE_IN, FADE_OUT} from './transitions';

/**
 * A modal question, open while it is mounted. The text and `children` scroll, so both actions
 * stay reachable at any text size. `isLoading` shows progress on the confirming button.
 */
export function Dialog({
  icon,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      title={title}
      onClose={onCancel}
      style={[styles.overlay, {paddingBottom: insets.bottom + spacing.small}]}
    >
      <Animated.View
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={[styles.dialog, {backgroundColor: colors.surface}]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && !isLargeText && (
            <IconTile
              icon={icon}
              size={48}
              variant={isDestructive ? 'dangerTonal' : 'tonal'}
              isRound
            />
          )}
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {children}
        </ScrollView>
        {isLargeText && <Divider />}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={onCancel}
          />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    paddingTop: spacing.large,
    borderRadius: radius.sheet,
    ...shadows.floating,
  },
  content: {
    gap: spacing.compact,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.tiny,
  },
  actions: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: spacing.compact,
  },
});
