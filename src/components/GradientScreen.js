import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';
import {HeaderGradient} from './Hero';
import {IconTile} from './IconTile';
import {useTheme} from './ThemeProvider';
import {useAnnouncement} from './useAnnouncement';

/** A screen filled with the header gradient. `children` scroll and `footer` is pinned. */
export function GradientScreen({footer, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.header,
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.medium),
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      <HeaderGradient />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** The content of a `GradientScreen` that stops the user: what happened, and what to do next. */
export function BlockingMessage({icon, title, message}) {
  const {isLargeText} = useTheme();
  useAnnouncement(title);

  return (
    <View style={styles.message}>
      {!isLargeText && (
        <IconTile icon={icon} variant="headerTile" size={96} isRound />
      )}
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onHeader" isCentered style={styles.body}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.large,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.small,
  },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.compact,
  },
  title: {width: '100%', maxWidth: 280, marginTop: spacing.compact},
  body: {width: '100%', maxWidth: 340},
});
