import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {radius, shadows, spacing} from '../../assets/theme';
import {Avatar} from '../../components/Avatar';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';
import {selectPeerRow} from '../../redux/radar/peerSelectors';
import {PeerInterests, PeerLinks, PeerName, PeerSignal} from './PeerRowParts';

/** Returns the peer's row. After they leave, returns their last row with `band` null. */
function usePeerRow(peerId) {
  const row = useSelector(state => selectPeerRow(state, peerId), shallowEqual);
  const [lastRow, setLastRow] = useState(row);
  if (row && !shallowEqual(row, lastRow)) {
    setLastRow(row);
  }
  return row ?? (lastRow && {...lastRow, band: null});
}

/**
 * One person nearby, and one focus stop that reads name, band, shared interests and links.
 * It renders only when that person's own data changes.
 */
export const PeerRow = memo(function PeerRow({peerId, onPressingChange}) {
  const navigation = useNavigation();
  const {colors, isLargeText} = useTheme();
  const row = usePeerRow(peerId);

  if (!row) {
    return null;
  }
  const {card, band, secondsSinceSeen, suffix, isSaved} = row;
  const avatar = (
    <Avatar
      username={card.username}
      thumb={card.thumb}
      size={isLargeText ? 44 : 52}
    />
  );
  const name = (
    <PeerName username={card.username} suffix={suffix} isSaved={isSaved} />
  );
  const signal = <PeerSignal band={band} secondsSinceSeen={secondsSinceSeen} />;
  const interests = <PeerInterests interestIds={card.interests} />;
  const links = <PeerLinks fields={card.fields} />;

  return (
    <Touchable
      onPressIn={() => onPressingChange(true)}
      onPressOut={() => onPressingChange(false)}
      onPress={() => navigation.navigate('PeerDetail', {peerId})}
      style={[styles.card, {backgroundColor: colors.surface}]}
    >
      {isLargeText ? (
        <>
          <View style={styles.withAvatar}>
            {avatar}
            {name}
          </View>
          {signal}
          {interests}
          {links}
        </>
      ) : (
        <View style={styles.withAvatar}>
          {avatar}
          <View style={styles.lines}>
            <View style={styles.line}>
              {name}
              {signal}
            </View>
            <View style={styles.line}>
              {interests}
              {links}
            </View>
          </View>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    marginHorizontal: spacing.medium,
    marginVertical: spacing.tiny,
    padding: spacing.compact,
    borderRadius: radius.card,
    ...shadows.card,
  },
  withAvatar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
  },
  lines: {flex: 1, gap: 6},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
