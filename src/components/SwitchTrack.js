import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius, TRANSITION_DURATION_MS} from '../assets/theme';
import {useTheme} from './ThemeProvider';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The drawing of a switch. Its pressable parent has the role and the state; see `SwitchRow`. */
export function SwitchTrack({isOn}) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        {backgroundColor: isOn ? colors.primary : colors.outline},
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: colors.switchThumb},
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill},
});
