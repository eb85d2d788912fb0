import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  radius,
  shadows,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../assets/theme';
import {AppText} from './AppText';
import {Chip} from './Chip';
import {useTheme} from './ThemeProvider';
import {FADE_OUT} from './transitions';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;
/** Clears the tab bar, or a footer with one row of buttons. */
const BOTTOM_OFFSET = 80;
const RISE_IN = FadeInDown.duration(TRANSITION_DURATION_MS);

const ShowSnackbarContext = createContext(null);

/** Returns `showSnackbar({message, actionLabel, onAction})`. A new snackbar replaces the current one. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.onAction
      ? ACTION_DURATION_MS
      : MESSAGE_DURATION_MS;
    // eslint-disable-next-line no-restricted-globals -- Display time only; no rule depends on it.
    const timeout = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timeout);
  }, [hideSnackbar, snackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        {snackbar && <Snackbar {...snackbar} onHide={hideSnackbar} />}
      </KeyboardAvoidingView>
    </ShowSnackbarContext>
  );
}

function Snackbar({message, actionLabel, onAction, onHide}) {
  const {colors, isLargeText} = useTheme();
  const insets = useSafeAreaInsets();

  function handleAction() {
    onHide();
    onAction();
  }

  return (
    <Animated.View
      entering={RISE_IN}
      exiting={FADE_OUT}
      style={[
        styles.snackbar,
        !isLargeText && styles.row,
        !onAction && styles.untouchable,
        {
          backgroundColor: colors.inverseSurface,
          marginBottom: insets.bottom + BOTTOM_OFFSET,
        },
      ]}
    >
      <AppText
        color="onInverseSurface"
        style={[styles.message, !isLargeText && styles.fill]}
      >
        {message}
      </AppText>
      {onAction && (
        <Chip
          label={actionLabel}
          variant="inverseText"
          onPress={handleAction}
          style={isLargeText && styles.stackedAction}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {justifyContent: 'flex-end', pointerEvents: 'box-none'},
  snackbar: {
    minHeight: sizes.button,

    marginHorizontal: spacing.medium,
    paddingHorizontal: spacing.tiny,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  row: {flexDirection: 'row', alignItems: 'center'},

  fill: {flex: 1},
  stackedAction: {alignSelf: 'flex-end', marginTop: -spacing.compact},
  untouchable: {pointerEvents: 'none'},
  message: {padding: spacing.compact},
});
