import {StyleSheet, View} from 'react-native';
import {radius, sizes} from '../assets/theme';
import {Icon} from './Icon';
import {useTheme} from './ThemeProvider';
import {resolveVariant} from './variants';

const ICON_SIZE_RATIO = 0.55;

/** An icon on a rounded square, or on a circle with `isRound`. */
export function IconTile({
  icon,
  variant = 'tonal',
  size = sizes.tile,
  isRound,
}) {
  const {colors} = useTheme();
  const {backgroundStyle, foreground} = resolveVariant(variant, colors);
  const borderRadius = isRound ? radius.pill : radius.tile;

  return (
    <View
      style={[
        styles.tile,
        backgroundStyle,
        {width: size, height: size, borderRadius},
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
