import {StyleSheet} from 'react-native';
import {radius, sizes, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {useTheme} from './ThemeProvider';
import {Touchable} from './Touchable';
import {resolveVariant} from './variants';

/** A full-size button. `isLoading` shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const {backgroundStyle, foreground} = resolveVariant(
    isDisabled ? 'muted' : variant,
    colors,
  );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, backgroundStyle, style]}
      {...pressableProps}
    >
      {isLoading && <Spinner aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1},
});
