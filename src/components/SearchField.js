import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

/** A search input. `label` is its accessible name and default placeholder. */
export function SearchField({label, value, onChangeText, ...inputProps}) {
  const {t} = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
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
