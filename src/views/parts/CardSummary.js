import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {InterestPills} from '../../components/InterestPills';
import {useTheme} from '../../components/ThemeProvider';

// Beyond these, the username takes a smaller size and the interests move below the photo.
const MAX_FULL_SIZE_USERNAME_LENGTH = 14;
const MAX_INLINE_INTEREST_COUNT = 3;

const SIZES = {
  regular: {avatarSize: 64, variant: 'heading', smallerVariant: 'bodyStrong'},
  large: {avatarSize: 80, variant: 'title', smallerVariant: 'heading'},
};

/**
 * The photo, username and interests of `card`, in `size` 'regular' or 'large'. `detail` is a line
 * below the username, `sharedIds` are the highlighted interests, and `action` is a control at the end.
 */
export function CardSummary({
  card,
  size = 'regular',
  detail,
  sharedIds,
  action,
  style,
}) {
  const {isLargeText} = useTheme();
  const {username, thumb, interests} = card;
  const {avatarSize, variant, smallerVariant} = SIZES[size];
  const isUsernameLong = username.length > MAX_FULL_SIZE_USERNAME_LENGTH;
  const hasInlineInterests =
    !isLargeText && interests.length <= MAX_INLINE_INTEREST_COUNT;

  const name = (
    <View>
      <AppText
        role="heading"
        variant={isUsernameLong ? smallerVariant : variant}
      >
        {username}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
  const pills = (
    <InterestPills interestIds={interests} sharedIds={sharedIds} isSmall />
  );

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.topLine}>
        <Avatar username={username} thumb={thumb} size={avatarSize} />
        <View style={styles.besideAvatar}>
          {!isLargeText && name}
          {hasInlineInterests && pills}
        </View>
        {action}
      </View>
      {isLargeText && name}
      {!hasInlineInterests && pills}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.compact},
  topLine: {flexDirection: 'row', alignItems: 'center'},
  besideAvatar: {flex: 1, gap: 6, paddingLeft: spacing.compact},
});
