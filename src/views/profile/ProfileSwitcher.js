import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip, ChipRow} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {
  selectIsProfileLocked,
  selectProfiles,
} from '../../redux/profiles/profilesSlice';

/** One chip for each profile, then the add button. `onSelect` receives the ID and whether it is locked. */
export function ProfileSwitcher({selectedId, onSelect, onAdd}) {
  const {t} = useTranslation();
  const profiles = useSelector(selectProfiles);

  return (
    <ChipRow>
      {profiles.map(profile => (
        <ProfileChip
          key={profile.id}
          profile={profile}
          isSelected={profile.id === selectedId}
          onSelect={onSelect}
        />
      ))}
      <IconButton
        icon="plus"
        label={t('profile.add')}
        variant="tonal"
        onPress={onAdd}
      />
    </ChipRow>
  );
}

function ProfileChip({profile: {id, name}, isSelected, onSelect}) {
  const {t} = useTranslation();
  const isLocked = useSelector(state => selectIsProfileLocked(state, id));

  return (
    <Chip
      role="radio"
      label={name}
      aria-label={isLocked ? t('profile.lockedName', {name}) : name}
      trailingIcon={isLocked ? 'lock-outline' : undefined}
      isSelected={isSelected}
      onPress={() => onSelect(id, isLocked)}
    />
  );
}
