import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_SEARCH_LENGTH} from '../domain/limits';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';
import {useTheme} from './ThemeProvider';

/** A search input named `label`. With large text, a single word replaces `placeholder`. */
export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  ...inputProps
}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={isLargeText ? t('common.search') : placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        ) : null
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({clearButton: {marginRight: -14}});
