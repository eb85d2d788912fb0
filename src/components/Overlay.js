import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../assets/theme';
import {Portal} from './PortalHost';
import {useTheme} from './ThemeProvider';
import {FADE_IN, FADE_OUT} from './transitions';
import {useAnnouncement} from './useAnnouncement';
import {useBackButton} from './useBackButton';

/**
 * The modal layer of `BottomSheet` and `Dialog`, named `title`. A press on the scrim, Android's
 * back button and VoiceOver's escape gesture call `onClose`. `style` positions `children`.
 */
export function Overlay({title, onClose, style, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackButton(isFocused, onClose);
  useAnnouncement(title);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A notification press can open another screen over the one that owns this overlay.
  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <Animated.View
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, styles.passThrough]}
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.fill,
            styles.passThrough,
            {paddingTop: insets.top + spacing.small},
            style,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  passThrough: {pointerEvents: 'box-none'},
});
