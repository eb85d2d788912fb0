import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {radius, spacing} from '../assets/theme';
import {useTheme} from './ThemeProvider';

/** Fills its parent with the gradient that starts at the header color. */
export function HeaderGradient() {
  const {colors} = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.header} />
            <Stop offset="1" stopColor={colors.headerGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The gradient block with rounded lower corners that continues a `Header`. */
export function Hero({children, style}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.hero, {backgroundColor: colors.header}, style]}>
      <HeaderGradient />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {pointerEvents: 'none'},
  hero: {
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.large,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
});
