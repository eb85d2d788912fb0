import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '../assets/theme';
import {useTheme} from './ThemeProvider';

/**
 * Returns `[text, setText]`, where `text` follows `value`. Inside a `Portal`, `value` arrives one
 * render after the keystroke. Until then a `TextInput` on a phone would restore the previous text,
 * which moves the cursor and ends the keyboard's composition.
 */
function useImmediateText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** The outlined input of `TextField` and `SearchField`. Other props go to the `TextInput`. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  value,
  onChangeText,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
  const [text, setText] = useImmediateText(value);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? colors.error : validBorderColor;

  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors.surface, borderColor},
        isFocused && {boxShadow: `0 0 0 1px ${borderColor}`},
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          onChangeText(nextText);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {color: colors.text},
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // No `lineHeight`: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.compact,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  // Without a height, a multi-line input grows with its text.
  multilineInput: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
