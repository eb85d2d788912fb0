import {StyleSheet} from 'react-native';
import {sizes} from '../assets/theme';
import {SwitchTrack} from './SwitchTrack';
import {Touchable} from './Touchable';

/** A switch on its own, named `label`. `onChange` receives the requested state. */
export function Switch({label, isOn, onChange}) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
