import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radius, spacing} from '../../assets/theme';
import {HeaderGradient} from '../../components/Hero';
import {useTheme} from '../../components/ThemeProvider';
import {DIAL_AREA_HEIGHT} from './dialLayout';
import {PeerDial} from './PeerDial';
import {RadarSwitch} from './RadarSwitch';

/**
 * The colored block with the switch. With `collapsingHeader`, from `useCollapsingHeader`, it also
 * holds the dial, floats over the list and collapses to the switch.
 */
export function RadarHero({collapsingHeader}) {
  const {colors} = useTheme();

  if (collapsingHeader) {
    return <CollapsingHero {...collapsingHeader} />;
  }
  return (
    <View style={[styles.hero, {backgroundColor: colors.header}]}>
      <View style={styles.switchArea}>
        <RadarSwitch />
      </View>
    </View>
  );
}

function CollapsingHero({offset, isCollapsed, handleLayout}) {
  const heroStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.get()}],
  }));
  // The gradient stays in place on screen, so it always starts at the title bar's color.
  const gradientStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const dialStyle = useAnimatedStyle(() => {
    const visibleRatio = 1 - offset.get() / DIAL_AREA_HEIGHT;
    return {
      opacity: visibleRatio,
      transform: [{translateY: offset.get() / 2}, {scale: visibleRatio}],
    };
  });

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[styles.hero, styles.floating, heroStyle]}
    >
      <Animated.View style={[styles.gradient, gradientStyle]}>
        <HeaderGradient />
      </Animated.View>
      <Animated.View style={[styles.dial, dialStyle]}>
        <PeerDial isHidden={isCollapsed} />
      </Animated.View>
      <View collapsable={false} style={styles.switchArea}>
        <RadarSwitch />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  // A drag on the dial reaches the list below. The switch area shields the rows that it covers.
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  gradient: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  dial: {
    height: DIAL_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  switchArea: {
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
  },
});
