import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {useTheme} from './ThemeProvider';

/**
 * Says why there is nothing to show, and offers the next step as an optional action.
 * `isCentered` centers it in the free height of its parent.
 */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isCentered,
}) {
  const {isLargeText} = useTheme();

  return (
    <View
      style={[
        styles.container,
        isLargeText && styles.narrowMargins,
        isCentered && styles.centered,
      ]}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={64} isRound />
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Button
          label={actionLabel}
          variant="tonal"
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.large,
  },
  narrowMargins: {paddingHorizontal: spacing.small},
  centered: {flexGrow: 1, justifyContent: 'center'},
  icon: {marginBottom: spacing.medium},
  title: {alignSelf: 'stretch'},
  message: {width: '100%', maxWidth: 320, marginTop: spacing.tiny},
  action: {maxWidth: '100%', marginTop: spacing.medium},
});
