import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {radius, shadows, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {InterestPills} from '../../components/InterestPills';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';
import {getSharedInterests} from '../../domain/interests';
import {
  selectOwnInterests,
  selectPeerRow,
} from '../../redux/radar/peerSelectors';
import {SignalBars} from '../peer/SignalBars';
import {describePeerRow, formatSignal, getFieldTypes} from './peerRowText';

const MAX_INTEREST_COUNT = 2;
const MAX_FIELD_ICON_COUNT = 3;

/** Returns the peer's row. After they leave, returns their last row with `band` null. */
function usePeerRow(peerId) {
  const row = useSelector(state => selectPeerRow(state, peerId), shallowEqual);
  const [lastRow, setLastRow] = useState(row);
  if (row && row !== lastRow) {
    setLastRow(row);
  }
  return row ?? (lastRow && {...lastRow, band: null});
}

/** One person nearby, and one focus stop. It renders only when that person's own data changes. */
export const PeerRow = memo(function PeerRow({peerId, onTouchingChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors, isLargeText} = useTheme();
  const ownInterests = useSelector(selectOwnInterests);
  const row = usePeerRow(peerId);

  if (!row) {
    return null;
  }
  const {card, band, suffix, isSaved} = row;
  const sharedIds = getSharedInterests(card.interests, ownInterests);
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;

  return (
    <Touchable
      aria-label={describePeerRow(row, sharedIds, t)}
      onPressIn={() => onTouchingChange(true)}
      onPressOut={() => onTouchingChange(false)}
      onPress={() => navigation.navigate('PeerDetail', {peerId})}
      style={[
        styles.card,
        !isLargeText && styles.horizontal,
        {backgroundColor: colors.surface},
      ]}
    >
      <Avatar username={card.username} thumb={card.thumb} size={56} />
      <View style={[styles.body, !isLargeText && styles.fill]}>
        <View style={lineStyle}>
          <View style={styles.group}>
            <AppText
              variant="bodyStrong"
              numberOfLines={isLargeText ? undefined : 1}
              style={styles.shrink}
            >
              {card.username}
            </AppText>
            {suffix && (
              <AppText variant="secondary" color="textSecondary">
                {t('peer.suffix', {suffix})}
              </AppText>
            )}
            {isSaved && <Icon name="account-check" size={18} color="success" />}
          </View>
          <View style={[styles.group, styles.fixed]}>
            <SignalBars band={band} />
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.shrink}
            >
              {formatSignal(row, t)}
            </AppText>
          </View>
        </View>
        <View style={lineStyle}>
          <InterestPills
            interestIds={card.interests}
            sharedIds={sharedIds}
            maxCount={MAX_INTEREST_COUNT}
            isSmall
          />
          <View style={[styles.group, styles.fixed]}>
            {getFieldTypes(card)
              .slice(0, MAX_FIELD_ICON_COUNT)
              .map(type => (
                <Icon key={type} name={FIELD_ICONS[type]} size={18} />
              ))}
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.compact,
    marginHorizontal: spacing.medium,
    marginVertical: spacing.tiny,
    padding: spacing.compact,
    borderRadius: radius.card,
    ...shadows.card,
  },
  horizontal: {flexDirection: 'row', alignItems: 'center'},
  body: {gap: 6},
  fill: {flex: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  stackedLine: {gap: 6},
  group: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5},
  fixed: {flexShrink: 0},
  shrink: {flexShrink: 1},
});
