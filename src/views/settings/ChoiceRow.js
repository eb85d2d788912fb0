import {useState} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {SelectionMark} from '../../components/SelectionMark';
import {ListRow} from '../../components/ListRow';

/** A row that shows the chosen one of `options`, `{value, label}`, and opens a sheet to change it. */
export function ChoiceRow({icon, title, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <Card role="radiogroup" aria-label={title}>
            {options.map(option => (
              <ListRow
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={<SelectionMark isSelected={option.value === value} />}
                onPress={() => chooseOption(option)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
