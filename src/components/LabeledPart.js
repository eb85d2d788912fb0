import {StyleSheet, View} from 'react-native';

/** A line of `children` that a screen reader reads as `label`, within the one focus stop of a row. */
export function LabeledPart({label, style, children}) {
  // A view with only a label would be flattened away on the phone.
  return (
    <View
      role="img"
      aria-label={label}
      collapsable={false}
      style={[styles.part, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  part: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
