import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from './ThemeProvider';

const X_LOGO_PATH =
  'M3 3.5h5.6L21 20.5h-5.6zM6.5 5.2l9.8 13.6h1.3L7.8 5.2zM17.8 3.5h2.3l-6.6 7.6-1.1-1.4zM10.4 13l1.1 1.4-5.4 6.1H3.8z';

/**
 * A decorative glyph, hidden from screen readers. `name` is a Material Design Icons name,
 * or 'x-logo', which that font lacks. `color` is a key of the theme's colors.
 */
export function Icon({name, size = 24, color = 'textSecondary'}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      {name === 'x-logo' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={X_LOGO_PATH} fill={colors[color]} fillRule="evenodd" />
        </Svg>
      ) : (
        <MaterialDesignIcons name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
