import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {radius, spacing} from '../../assets/theme';
import {HeaderGradient} from '../../components/Hero';
import {useTheme} from '../../components/ThemeProvider';
import {DIAL_AREA_HEIGHT} from './dialLayout';
import {PeerDial} from './PeerDial';

/** The colored block around `children`, the switch, where there is no room for the dial. */
export function CompactHero({children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.rounded,
        styles.switchArea,
        {backgroundColor: colors.header},
      ]}
    >
      {children}
    </View>
  );
}

/**
 * The dial above `children`, the switch. It floats over the list and collapses to the switch.
 * `collapse` comes from `useHeaderCollapse`.
 */
export function CollapsingHero({collapse, children}) {
  const {offset, isCollapsed, handleLayout} = collapse;
  const backdropStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.get()}],
  }));
  const switchStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.get()}],
  }));
  // The gradient stays still on screen, so it always starts at the title bar's color.
  const gradientStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const dialStyle = useAnimatedStyle(() => {
    const visibleRatio = 1 - offset.get() / DIAL_AREA_HEIGHT;
    return {
      opacity: interpolate(visibleRatio, [0.2, 0.7], [0, 1], 'clamp'),
      transform: [{translateY: offset.get() / 2}, {scale: visibleRatio}],
    };
  });

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.rounded,
          styles.backdrop,
          backdropStyle,
        ]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, gradientStyle]}>
          <HeaderGradient />
        </Animated.View>
        <Animated.View style={[styles.dial, dialStyle]}>
          <PeerDial isHidden={isCollapsed} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.switchArea, switchStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A drag on the dial reaches the list below. The switch area shields the rows that it covers.
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingTop: DIAL_AREA_HEIGHT,
    pointerEvents: 'box-none',
  },
  backdrop: {overflow: 'hidden', pointerEvents: 'none'},
  rounded: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  dial: {
    height: DIAL_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  switchArea: {
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
  },
});
