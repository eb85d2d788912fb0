import {StyleSheet, View} from 'react-native';
import {radius} from '../assets/theme';
import {Divider} from './Card';
import {useTheme} from './ThemeProvider';

/** One row of a virtualized list. Consecutive rows, from `isFirst` to `isLast`, look like a `Card`. */
export function GroupedRow({isFirst, isLast, children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface},
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {overflow: 'hidden'},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
