import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Hero} from '../../components/Hero';
import {useTheme} from '../../components/ThemeProvider';
import {selectPeerRow} from '../../redux/radar/peerSelectors';
import {selectIsRadarRunning} from '../../redux/radar/radarStatusSelectors';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatAge} from '../parts/formatDate';
import {formatName} from '../parts/formatName';
import {SignalBars} from '../parts/SignalBars';

function formatPresence({row, ageMs, isRadarRunning}, t) {
  if (!row) {
    // With the radar off, nothing is known about their range.
    const key = isRadarRunning
      ? 'peer.presence.outOfRange'
      : 'peer.presence.lastSeen';
    return t(key, {age: formatAge(ageMs, t)});
  }
  const band = t(`peer.bands.${row.band}`);
  return row.secondsSinceSeen === 0
    ? t('peer.presence.now', {band})
    : t('peer.presence.seconds', {band, seconds: row.secondsSinceSeen});
}

/** The photo and name of `person`, and whether they are still in range. */
export function PeerHero({person}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const {peerId, card, lastSeenAt} = person;
  const row = useSelector(state => selectPeerRow(state, peerId), shallowEqual);
  const isRadarRunning = useSelector(selectIsRadarRunning);
  const nowMs = useSelector(selectNowMs);

  return (
    <Hero style={styles.hero}>
      <Avatar
        username={card.username}
        thumb={card.thumb}
        size={isLargeText ? 80 : 112}
        ringWidth={4}
      />
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        isCentered
        style={styles.username}
      >
        {formatName(card.username, row?.suffix, t)}
      </AppText>
      <View style={styles.presence}>
        {row && !isLargeText && <SignalBars band={row.band} color="onHeader" />}
        <AppText
          variant="secondary"
          color="onHeader"
          isCentered
          style={styles.presenceText}
        >
          {formatPresence({row, ageMs: nowMs - lastSeenAt, isRadarRunning}, t)}
        </AppText>
      </View>
      {row?.isConnectable === false && (
        <AppText variant="secondary" color="onHeader" isCentered>
          {t('peer.presence.notConnectable')}
        </AppText>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center'},
  username: {alignSelf: 'stretch', marginTop: spacing.compact},
  presence: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 2,
  },
  presenceText: {flexShrink: 1},
});
