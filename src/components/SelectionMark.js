import {Icon} from './Icon';

/** The check mark or empty circle at the end of a selectable row. */
export function SelectionMark({isSelected}) {
  return isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
}
