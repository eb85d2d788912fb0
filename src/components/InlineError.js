import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useTheme} from './ThemeProvider';
import {useAnnouncement} from './useAnnouncement';

/** Shows and announces `message` beside the control that it concerns. Renders nothing without one. */
export function InlineError({message}) {
  const {isLargeText} = useTheme();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <Icon name="alert-circle-outline" size={18} color="error" />
      )}
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.tiny},
  message: {flex: 1},
});
