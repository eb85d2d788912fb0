import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../components/ThemeProvider';

const BAR_HEIGHTS = [6, 10, 14];
const FILLED_BAR_COUNTS = {near: 3, medium: 2, far: 1};

/** Three decorative bars for `band`; none is filled when it is null. `color` is a theme color key. */
export function SignalBars({band, color = 'primary'}) {
  const {colors} = useTheme();
  const filledCount = FILLED_BAR_COUNTS[band] ?? 0;

  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            index >= filledCount && styles.empty,
            {height, backgroundColor: colors[color]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2},
  empty: {opacity: 0.22},
});
