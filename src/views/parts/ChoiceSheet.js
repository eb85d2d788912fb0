import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {RadioRow} from '../../components/RadioRow';

/**
 * A sheet of `options`, each a `value` and the props of its `RadioRow`. A press closes the sheet
 * and, unless that option is already `selectedValue`, passes its value to `onChange`.
 */
export function ChoiceSheet({
  title,
  message,
  options,
  selectedValue,
  onChange,
  onClose,
}) {
  function chooseValue(value) {
    onClose();
    if (value !== selectedValue) {
      onChange(value);
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <Card role="radiogroup" aria-label={title}>
        {options.map(({value, ...rowProps}) => (
          <RadioRow
            key={value}
            isSelected={value === selectedValue}
            onPress={() => chooseValue(value)}
            {...rowProps}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
