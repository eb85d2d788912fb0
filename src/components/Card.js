import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, shadows} from '../assets/theme';
import {useTheme} from './ThemeProvider';

/** A rounded surface without padding. It draws a divider between its direct `children`. */
export function Card({children, style, ...viewProps}) {
  const {colors} = useTheme();

  return (
    <View
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...viewProps}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  const {colors} = useTheme();

  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, ...shadows.card},
  divider: {height: 1, marginHorizontal: 14},
});
