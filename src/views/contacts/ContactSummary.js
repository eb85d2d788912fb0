import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {InterestPills} from '../../components/InterestPills';
import {useTheme} from '../../components/ThemeProvider';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatDate, formatTime} from '../shared/formatDate';

/** A longer username does not fit beside the photo in the title size. */
const MAX_TITLE_LENGTH = 14;

export function ContactSummary({contact}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const ownInterests = useSelector(selectOwnInterests);
  const date = useSelector(state =>
    formatDate(contact.metAt, selectNowMs(state), t),
  );
  const {username, thumb, interests} = contact.card;

  return (
    <View style={[styles.summary, !isLargeText && styles.horizontal]}>
      <Avatar username={username} thumb={thumb} size={80} />
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <View>
          <AppText
            role="heading"
            variant={username.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {username}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('contacts.detail.metAt', {
              date,
              time: formatTime(contact.metAt, t),
            })}
          </AppText>
        </View>
        <InterestPills
          interestIds={interests}
          sharedIds={ownInterests}
          isSmall
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.medium},
  horizontal: {flexDirection: 'row'},
  text: {gap: 6},
  fill: {flex: 1},
});
