import {useState} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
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
                trailing={
                  option.value === value ? (
                    <Icon name="check-circle" color="primary" />
                  ) : (
                    <Icon name="circle-outline" color="outline" />
                  )
                }
                onPress={() => chooseOption(option)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
