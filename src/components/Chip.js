import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../assets/theme';
import {Pill} from './Pill';
import {Touchable} from './Touchable';

/**
 * A pressable pill with a full touch target. Without `isSelected` it is a small button in `variant`.
 * With `isSelected`, pass `role` 'checkbox' or 'radio'; a check mark then replaces `icon`,
 * so that color is not the only sign of selection.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'muted',
  isSelected,
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <Pill
        label={label}
        icon={isSelected && icon ? 'check' : icon}
        trailingIcon={trailingIcon}
        variant={isSelected ? 'primary' : variant}
      />
    </Touchable>
  );
}

/** A wrapping row of chips. The chips' touch targets provide the gap between lines. */
export function ChipRow({style, ...viewProps}) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
