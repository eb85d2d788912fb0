import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {avatarBackgrounds, radius, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../components/ThemeProvider';
import {CountdownRing} from './Countdown';

const ARTWORK_ROWS = [
  {nameWidth: 96, detailWidth: 132, ratio: 0.95},
  {nameWidth: 124, detailWidth: 84, ratio: 0.6},
  {nameWidth: 76, detailWidth: 108, ratio: 0.2},
];

export function HistoryUpsell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLargeText} = useTheme();

  return (
    <View style={styles.upsell}>
      {!isLargeText && <HistoryArtwork />}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {t('history.upsell.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('history.upsell.message')}
        </AppText>
      </View>
      <View style={styles.text}>
        <Button
          label={t('history.upsell.action')}
          icon={isLargeText ? undefined : 'star-four-points-outline'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('history.upsell.privacy')}
        </AppText>
      </View>
    </View>
  );
}

function HistoryArtwork() {
  const {colors} = useTheme();
  const barStyle = [styles.bar, {backgroundColor: colors.surfaceMuted}];

  return (
    <Card aria-hidden style={styles.artwork}>
      {ARTWORK_ROWS.map(({nameWidth, detailWidth, ratio}, index) => (
        <View key={ratio} style={styles.row}>
          <View
            style={[
              styles.avatar,
              {backgroundColor: avatarBackgrounds[index + 1]},
            ]}
          >
            <Icon name="account" size={28} color="onAvatar" />
          </View>
          <View style={styles.bars}>
            <View style={[barStyle, {width: nameWidth}]} />
            <View style={[barStyle, {width: detailWidth}]} />
          </View>
          <CountdownRing ratio={ratio} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  upsell: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.small,
  },
  text: {gap: spacing.small},
  artwork: {alignSelf: 'center', width: 264},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    padding: spacing.compact,
  },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  bars: {flex: 1, gap: spacing.small},
  bar: {height: 10, borderRadius: radius.pill},
});
