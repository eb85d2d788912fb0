import {ListRow} from './ListRow';
import {SelectionMark} from './SelectionMark';

/** A `ListRow` that is one option of a radio group, named `title`. */
export function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      accessibilityHint={rowProps.subtitle}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
