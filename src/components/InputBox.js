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

/** The outlined input of `TextField` and `SearchField`. Other props go to the `TextInput`. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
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
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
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
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top'},
});
