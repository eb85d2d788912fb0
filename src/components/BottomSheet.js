import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing, TRANSITION_DURATION_MS} from '../assets/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {useTheme} from './ThemeProvider';

const SETTLE_TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const SLIDE_OUT = SlideOutDown.duration(TRANSITION_DURATION_MS);
const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;

/**
 * A modal sheet, open while it is mounted. `children` scroll, and `footer` stays above the keyboard.
 * The close button, a drag on the title, the scrim and Android's back button call `onClose`.
 * `isFullHeight` keeps the sheet still while its content changes size.
 */
export function BottomSheet(props) {
  return (
    <Overlay title={props.title} onClose={props.onClose} style={styles.overlay}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({title, isFullHeight, onClose, footer, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  // An `entering` animation would end at the position measured before the keyboard opened.
  const offsetY = useSharedValue(windowHeight);
  useEffect(() => offsetY.set(withTiming(0, SETTLE_TIMING)), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: event => offsetY.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      offsetY.set(withTiming(0, SETTLE_TIMING));
      if (event.translationY > DRAG_CLOSE_DISTANCE) {
        onClose();
      }
    },
  });
  const surfaceStyle = {
    backgroundColor: colors.background,
    // In dark mode the scrim alone does not set the sheet off.
    boxShadow: `0 -1px 0 ${colors.divider}`,
    paddingBottom: Math.max(insets.bottom, spacing.medium),
  };

  return (
    <Animated.View
      exiting={SLIDE_OUT}
      style={[styles.frame, isFullHeight && styles.fullHeight]}
    >
      <Animated.View style={[styles.sheet, surfaceStyle, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, {backgroundColor: colors.outline}]} />
            <View style={styles.titleLine}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end', alignItems: 'center'},
  frame: {flexShrink: 1, width: '100%', maxWidth: 640},
  fullHeight: {flexGrow: 1},
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.medium,
    paddingRight: spacing.tiny,
  },
  title: {flex: 1},
  content: {
    gap: spacing.compact,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.compact,
  },
});
