import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useTheme} from './ThemeProvider';
import {resolveVariant} from './variants';

/** A static rounded label. `isSmall` is the size for list rows. `Chip` is the pressable form. */
export function Pill({label, icon, trailingIcon, variant = 'muted', isSmall}) {
  const {colors} = useTheme();
  const {backgroundStyle, foreground} = resolveVariant(variant, colors);
  const iconSize = isSmall ? 14 : 18;

  return (
    <View
      style={[
        styles.pill,
        isSmall ? styles.small : styles.regular,
        backgroundStyle,
      ]}
    >
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={isSmall ? 'chip' : 'label'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  regular: {
    minHeight: sizes.pill,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
  },
  small: {gap: spacing.tiny, paddingHorizontal: 10, paddingVertical: 3},
  label: {flexShrink: 1},
});
