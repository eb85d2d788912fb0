import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';

/** Says why there is nothing to show, and offers the next step as an optional action. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} size={64} isRound />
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
  title: {alignSelf: 'stretch', marginTop: spacing.medium},
  message: {width: '100%', maxWidth: 320, marginTop: spacing.tiny},
  action: {
    maxWidth: '100%',
    marginTop: spacing.medium,
    paddingHorizontal: spacing.large,
  },
});
