import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, Path, Pattern, Rect} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../components/ThemeProvider';

const GRID_SIZE = 28;
const PIN_SIZE = 44;

/** A pin on a grid, drawn without any map data. */
export function LocalPin() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const patternId = useId();

  return (
    <View
      accessible
      role="img"
      aria-label={t('contacts.position.pin')}
      style={[styles.picture, {backgroundColor: colors.surfaceMuted}]}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={GRID_SIZE}
            height={GRID_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 ${GRID_SIZE}V0H${GRID_SIZE}`}
              stroke={colors.outline}
              strokeOpacity={0.35}
              fill="none"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <Circle
          cx="50%"
          cy="50%"
          r={46}
          fill={colors.primary}
          fillOpacity={0.16}
        />
      </Svg>
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  // Puts the tip of the pin near the center of the circle.
  pin: {marginBottom: PIN_SIZE * 0.6},
});
