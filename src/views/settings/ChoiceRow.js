import {useState} from 'react';
import {ListRow} from '../../components/ListRow';
import {ChoiceSheet} from '../parts/ChoiceSheet';

/** A row that shows the selected option, and opens a `ChoiceSheet` with the other props. */
export function ChoiceRow({icon, ...sheetProps}) {
  const {title, options, selectedValue} = sheetProps;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(({value}) => value === selectedValue)?.title}
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
