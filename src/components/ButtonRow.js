import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../assets/theme';
import {useTheme} from './ThemeProvider';

/** Lays out `children` in equal columns, or stacks them when the text is large. */
export function ButtonRow({children}) {
  const {isLargeText} = useTheme();

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.small},
  row: {flexDirection: 'row', gap: spacing.compact},
  column: {flex: 1},
});
