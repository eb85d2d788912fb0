import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../assets/theme';
import {useTheme} from './ThemeProvider';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** Returns the bottom safe-area inset, or 0 inside the tabs, whose bar covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}

/**
 * The frame of a screen: a fixed `header`, then `hero` and `children`, which scroll,
 * and a `footer` pinned above the keyboard and the home bar.
 * For a virtualized list, pass `isScrollable={false}`: `children` then fill the frame without padding.
 */
export function Screen({
  header,
  hero,
  footer,
  isScrollable = true,
  scrollViewRef,
  onScroll,
  children,
}) {
  const {colors} = useTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          onScroll={onScroll}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          bounces={!hero}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.grow,
            !footer && {paddingBottom: bottomInset},
          ]}
        >
          {hero}
          <View style={[styles.grow, styles.content]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, spacing.medium)},
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  content: {gap: spacing.medium, padding: spacing.medium},
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
  },
});
