import {StyleSheet} from 'react-native';
import {sizes} from '../assets/theme';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

/** `label` is the accessible name. Use `variant` 'header' on the header color. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <IconTile icon={icon} variant={variant} isRound />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
