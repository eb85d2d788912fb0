import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {TRANSITION_DURATION_MS} from '../assets/theme';
import {RadarSweep} from './RadarSweep';
import {useTheme} from './ThemeProvider';

const RING_RADIUS_RATIOS = [0.44, 0.72, 1];
const SCALE_IN = ZoomIn.duration(TRANSITION_DURATION_MS);

/**
 * Three rings, `size` dp across, for the header color. The sweep shows while `isSweeping`
 * and rests while the screen is not focused. `children` are `RadarMarker`s.
 * The dial is hidden from screen readers, so list its people elsewhere too.
 */
export function RadarDial({size, isSweeping, children}) {
  const {colors} = useTheme();
  const isFocused = useIsFocused();

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size}>
        {RING_RADIUS_RATIOS.map(ratio => (
          <Circle
            key={ratio}
            cx={size / 2}
            cy={size / 2}
            r={(size / 2 - 1) * ratio}
            fill={colors.onHeader}
            fillOpacity={0.035}
            stroke={colors.onHeader}
            strokeOpacity={0.28}
          />
        ))}
      </Svg>
      {isSweeping && <RadarSweep size={size} isRotating={isFocused} />}
      {children}
    </View>
  );
}

/**
 * Centers `children`, `size` dp across, on a point of the dial, and scales them in.
 * `radiusRatio` is 0 at the center and 1 on the outer ring; `angleDegrees` runs clockwise from the top.
 */
export function RadarMarker({
  size,
  radiusRatio = 0,
  angleDegrees = 0,
  children,
}) {
  const angle = (angleDegrees * Math.PI) / 180;
  const positionStyle = {
    left: `${(50 + 50 * radiusRatio * Math.sin(angle)).toFixed(2)}%`,
    top: `${(50 - 50 * radiusRatio * Math.cos(angle)).toFixed(2)}%`,
    marginLeft: -size / 2,
    marginTop: -size / 2,
  };

  return (
    <View style={[styles.marker, positionStyle]}>
      <Animated.View entering={SCALE_IN}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({marker: {position: 'absolute'}});
