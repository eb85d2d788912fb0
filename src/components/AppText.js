import {StyleSheet, Text} from 'react-native';
import {MAX_FONT_SCALE, typography} from '../assets/theme';
import {useTheme} from './ThemeProvider';

// As in the platforms' own type scales, large variants grow less than body text.
const MAX_FONT_SCALES = {display: 1.25, title: 1.5, heading: 1.75, tab: 1.35};

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}) {
  const {colors} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {minWidth: 0},
  centered: {textAlign: 'center'},
});
