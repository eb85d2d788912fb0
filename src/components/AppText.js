import {StyleSheet, Text} from 'react-native';
import {MAX_FONT_SCALE, typography} from '../assets/theme';
import {useTheme} from './ThemeProvider';

// As in the platforms' own type scales, large variants grow less than body text.
const MAX_FONT_SCALES = {display: 1.25, title: 1.5, heading: 1.75, tab: 1.35};

// Words that are too long for a line, at the default and at a large text size.
const LONG_WORD_PATTERN = /\S{24,}/g;
const LARGE_TEXT_LONG_WORD_PATTERN = /\S{12,}/g;

/** Lets long usernames and addresses in `text` wrap after a separator instead of at any letter. */
function addBreakOpportunities(text, isLargeText) {
  return text.replace(
    isLargeText ? LARGE_TEXT_LONG_WORD_PATTERN : LONG_WORD_PATTERN,
    word => word.replace(/[_@./]/g, '$&\u200B'),
  );
}

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}) {
  const {colors, isLargeText} = useTheme();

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
    >
      {typeof children === 'string'
        ? addBreakOpportunities(children, isLargeText)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {minWidth: 0, flexShrink: 0},
  centered: {textAlign: 'center'},
});
