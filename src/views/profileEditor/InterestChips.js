import {useTranslation} from 'react-i18next';
import {INTEREST_ICONS} from '../../assets/interestIcons';
import {Chip} from '../../components/Chip';

/** One checkbox chip for each of `interestIds`. `onToggle` receives the pressed ID. */
export function InterestChips({interestIds, selectedIds, onToggle}) {
  const {t} = useTranslation();

  return interestIds.map(id => (
    <Chip
      key={id}
      role="checkbox"
      label={t(`interests.names.${id}`)}
      icon={INTEREST_ICONS[id]}
      isSelected={selectedIds.includes(id)}
      onPress={() => onToggle(id)}
    />
  ));
}
