import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from './ThemeProvider';

const REVOLUTION_DURATION_MS = 4000;
const RESTING_ANGLE_DEGREES = 50;
const SECTOR_COUNT = 24;
const SECTOR_STEP_RADIANS = Math.PI / 56;
const SECTOR_OPACITY = 0.018;

// SVG has no conic gradient. Translucent sectors that share their leading edge add up to one.
const SECTOR_PATHS = Array.from({length: SECTOR_COUNT}, (_, index) => {
  const angle = (index + 1) * SECTOR_STEP_RADIANS;
  const x = (-100 * Math.sin(angle)).toFixed(2);
  const y = (-100 * Math.cos(angle)).toFixed(2);
  return `M0 0V-100A100 100 0 0 0 ${x} ${y}Z`;
});

/** The beam of a `RadarDial`. It rotates while `isRotating`, except under Reduce Motion. */
export function RadarSweep({size, isRotating}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const angleDegrees = useSharedValue(RESTING_ANGLE_DEGREES);

  useEffect(() => {
    if (!isRotating || isMotionReduced) {
      return undefined;
    }
    angleDegrees.set(
      withRepeat(
        withTiming(angleDegrees.get() + 360, {
          duration: REVOLUTION_DURATION_MS,
          easing: Easing.linear,
        }),
        -1,
      ),
    );
    return () => cancelAnimation(angleDegrees);
  }, [angleDegrees, isMotionReduced, isRotating]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${angleDegrees.get()}deg`}],
  }));

  return (
    <Animated.View
      renderToHardwareTextureAndroid
      style={[StyleSheet.absoluteFill, rotationStyle]}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {SECTOR_PATHS.map(path => (
          <Path
            key={path}
            d={path}
            fill={colors.onHeader}
            fillOpacity={SECTOR_OPACITY}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
