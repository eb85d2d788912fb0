import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {LabeledPart} from '../../components/LabeledPart';
import {useTheme} from '../../components/ThemeProvider';
import {ENCOUNTER_LIFETIME_MS, MINUTE_MS} from '../../domain/limits';

const RING_SIZE = 20;
const RING_RADIUS = 8;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: 4,
  fill: 'none',
};

/** The time left until an encounter is deleted, as text and as a ring that empties. */
export function Countdown({remainingMinutes}) {
  const {t} = useTranslation();
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;
  // The label has one unit, because a screen reader repeats a focused name whenever it changes.
  const label =
    hours > 0
      ? t('history.countdown.hoursLabel', {count: hours})
      : t('history.countdown.minutesLabel', {count: minutes});

  return (
    <LabeledPart label={label}>
      <AppText variant="secondary" color="textSecondary">
        {hours > 0
          ? t('history.countdown.hours', {
              hours,
              minutes: String(minutes).padStart(2, '0'),
            })
          : t('history.countdown.minutes', {minutes})}
      </AppText>
      <CountdownRing
        ratio={(remainingMinutes * MINUTE_MS) / ENCOUNTER_LIFETIME_MS}
      />
    </LabeledPart>
  );
}

export function CountdownRing({ratio}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING} stroke={colors.surfaceMuted} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: {transform: [{rotate: '-90deg'}]},
});
