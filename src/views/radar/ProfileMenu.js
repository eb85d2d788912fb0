import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {useTheme} from '../../components/ThemeProvider';
import {countCodePoints} from '../../domain/text';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../redux/profiles/profilesSlice';
import {ChoiceSheet} from '../parts/ChoiceSheet';
import {useProfileSwitch} from '../parts/useProfileSwitch';

/** Longest profile name that fits beside the title on a narrow phone. */
const MAX_CHIP_NAME_LENGTH = 12;

/**
 * Names the active profile. A press switches to the other one of two, or offers a choice among more.
 * Renders nothing when there is no choice.
 */
export function ProfileMenu() {
  const {t} = useTranslation();
  const activateProfile = useProfileSwitch();
  const {isLargeText} = useTheme();
  const hasProAccess = useSelector(selectHasProAccess);
  const profiles = useSelector(selectProfiles);
  const activeProfile = useSelector(selectActiveProfile);
  const [isOpen, setIsOpen] = useState(false);

  if (!hasProAccess || profiles.length < 2 || !activeProfile) {
    return null;
  }

  const {id: activeId, name} = activeProfile;
  const otherProfile = profiles.find(({id}) => id !== activeId);
  const {icon, label, onPress} =
    profiles.length === 2
      ? {
          icon: 'swap-horizontal',
          label: t('radar.profiles.toggle', {
            name,
            otherName: otherProfile.name,
          }),
          onPress: () => activateProfile(otherProfile.id),
        }
      : {
          icon: 'chevron-down',
          label: t('radar.profiles.open', {name}),
          onPress: () => setIsOpen(true),
        };
  const isCompact = isLargeText || countCodePoints(name) > MAX_CHIP_NAME_LENGTH;

  return (
    <>
      {isCompact ? (
        <IconButton
          icon="account-switch"
          label={label}
          variant="headerChip"
          onPress={onPress}
        />
      ) : (
        <Chip
          label={name}
          aria-label={label}
          trailingIcon={icon}
          variant="headerChip"
          onPress={onPress}
        />
      )}
      {isOpen && (
        <ChoiceSheet
          title={t('radar.profiles.title')}
          message={t('radar.profiles.message')}
          options={profiles.map(buildOption)}
          selectedValue={activeId}
          onChange={activateProfile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function buildOption({id, name, username, photoThumb}) {
  return {
    value: id,
    title: name,
    subtitle: username,
    leading: <Avatar username={username} thumb={photoThumb} />,
  };
}
