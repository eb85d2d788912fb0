import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {countCodePoints} from '../domain/text';
import {AppText} from './AppText';
import {InlineError} from './InlineError';
import {InputBox} from './InputBox';

/**
 * An input named `label`, with its `error` or else its `hint` below. `characterLimit` shows a
 * counter of code points and does not cut the text. Other props, and `ref`, go to the `TextInput`.
 */
export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const length = countCodePoints(inputProps.value);

  return (
    <View style={[styles.field, style]}>
      <View aria-hidden style={styles.labelLine}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {characterLimit ? (
          <AppText
            variant="secondary"
            color={length > characterLimit ? 'error' : 'textSecondary'}
          >
            {t('common.characterCount', {length, limit: characterLimit})}
          </AppText>
        ) : null}
      </View>
      <InputBox
        aria-label={label}
        accessibilityHint={error || hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelLine: {flexDirection: 'row', gap: spacing.small, paddingHorizontal: 2},
  label: {flex: 1},
  hint: {paddingHorizontal: 2},
});
