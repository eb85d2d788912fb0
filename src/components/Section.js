import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';

/** A titled group. `detail` is short text at the end of the title line. */
export function Section({title, detail, children, style}) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.small},
  titleLine: {flexDirection: 'row', gap: spacing.small, paddingHorizontal: 2},
  title: {flex: 1},
});
