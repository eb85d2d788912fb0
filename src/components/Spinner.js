import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from './ThemeProvider';

/** `color` is a key of the theme's colors, and `size` is 'small' or 'large'. */
export function Spinner({color = 'primary', size = 'small', ...viewProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      size={size}
      {...viewProps}
    />
  );
}
