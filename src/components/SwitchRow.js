import {ListRow} from './ListRow';
import {SwitchTrack} from './SwitchTrack';

/** A `ListRow` that is one switch, named `label` or `title`. `onChange` receives the requested state. */
export function SwitchRow({label, isOn, onChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-label={label ?? rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      {...rowProps}
    />
  );
}
