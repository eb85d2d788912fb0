import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SelectionMark} from '../../components/SelectionMark';
import {useTheme} from '../../components/ThemeProvider';
import {countCodePoints} from '../../domain/text';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../redux/profiles/profilesSlice';
import {useProfileSwitch} from '../shared/useProfileSwitch';

/** Longest profile name that fits beside the title on a narrow phone. */
const MAX_CHIP_NAME_LENGTH = 12;

/** Names the active profile and offers the others. Renders nothing when there is no choice. */
export function ProfileMenu() {
  const {t} = useTranslation();
  const switchToProfile = useProfileSwitch();
  const {isLargeText} = useTheme();
  const hasProAccess = useSelector(selectHasProAccess);
  const profiles = useSelector(selectProfiles);
  const activeProfile = useSelector(selectActiveProfile);
  const [isOpen, setIsOpen] = useState(false);

  if (!hasProAccess || profiles.length < 2 || !activeProfile) {
    return null;
  }

  function chooseProfile(profileId) {
    setIsOpen(false);
    switchToProfile(profileId);
  }

  const label = t('radar.profiles.open', {name: activeProfile.name});
  const isCompact =
    isLargeText || countCodePoints(activeProfile.name) > MAX_CHIP_NAME_LENGTH;

  return (
    <>
      {isCompact ? (
        <IconButton
          icon="account-switch"
          label={label}
          variant="headerChip"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Chip
          label={activeProfile.name}
          aria-label={label}
          trailingIcon="chevron-down"
          variant="headerChip"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <BottomSheet
          title={t('radar.profiles.title')}
          onClose={() => setIsOpen(false)}
        >
          <AppText color="textSecondary">{t('radar.profiles.message')}</AppText>
          <Card role="radiogroup" aria-label={t('radar.profiles.title')}>
            {profiles.map(profile => (
              <ProfileOption
                key={profile.id}
                profile={profile}
                isActive={profile.id === activeProfile.id}
                onPress={() => chooseProfile(profile.id)}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

function ProfileOption({profile, isActive, onPress}) {
  const {isLargeText} = useTheme();

  return (
    <ListRow
      role="radio"
      aria-label={profile.name}
      aria-checked={isActive}
      accessibilityHint={profile.username}
      leading={
        !isLargeText && (
          <Avatar username={profile.username} thumb={profile.photoThumb} />
        )
      }
      title={profile.name}
      subtitle={profile.username}
      trailing={<SelectionMark isSelected={isActive} />}
      onPress={onPress}
    />
  );
}
