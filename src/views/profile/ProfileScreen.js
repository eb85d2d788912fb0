import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {MAX_PROFILE_COUNT} from '../../domain/limits';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {
  selectActiveProfile,
  selectIsProfileLocked,
  selectProfile,
  selectProfiles,
} from '../../redux/profiles/profilesSlice';
import {AccountNotice} from '../parts/AccountNotice';
import {useProfileSwitch} from '../parts/useProfileSwitch';
import {ManageProfilesSheet} from './ManageProfilesSheet';
import {ProfileCard} from './ProfileCard';
import {ProfileSwitcher} from './ProfileSwitcher';
import {SettingsSection} from './SettingsSection';

export function ProfileScreen({navigation}) {
  const {t} = useTranslation();
  const activateProfile = useProfileSwitch();
  const isPro = useSelector(selectHasProAccess);
  const profiles = useSelector(selectProfiles);
  const activeProfile = useSelector(selectActiveProfile);
  const [isManageOpen, setIsManageOpen] = useState(false);
  // Selecting a locked profile shows it without making it active.
  const [selectedId, setSelectedId] = useState(null);
  const lockedProfile = useSelector(state =>
    selectIsProfileLocked(state, selectedId)
      ? selectProfile(state, selectedId)
      : null,
  );
  // There is no active profile between the two store updates that delete it.
  const shownProfile = lockedProfile ?? activeProfile ?? profiles[0];

  function handleSelect(profileId, isLocked) {
    setSelectedId(isLocked ? profileId : null);
    if (!isLocked && profileId !== activeProfile.id) {
      activateProfile(profileId);
    }
  }

  function handleAdd() {
    if (!isPro) {
      navigation.navigate('Paywall');
    } else if (profiles.length >= MAX_PROFILE_COUNT) {
      setIsManageOpen(true);
    } else {
      navigation.navigate('ProfileEditor');
    }
  }

  const manageButton = (isPro || profiles.length > 1) && (
    <IconButton
      icon="account-cog-outline"
      label={t('profile.manage')}
      variant="header"
      onPress={() => setIsManageOpen(true)}
    />
  );

  return (
    <Screen
      header={<Header title={t('profile.title')} actions={manageButton} />}
    >
      <ProfileSwitcher
        selectedId={shownProfile.id}
        onSelect={handleSelect}
        onAdd={handleAdd}
      />
      {lockedProfile ? (
        <Notice
          icon="lock-outline"
          tone="info"
          title={t('profile.locked.title')}
          message={t('profile.locked.message', {name: activeProfile.name})}
          actionLabel={t('profile.renew')}
          onAction={() => navigation.navigate('Paywall')}
        />
      ) : (
        <AccountNotice />
      )}
      <Section
        title={lockedProfile ? t('profile.lockedCard') : t('profile.card')}
      >
        <ProfileCard
          profile={shownProfile}
          isLocked={Boolean(lockedProfile)}
          onEdit={() =>
            navigation.navigate('ProfileEditor', {profileId: shownProfile.id})
          }
        />
      </Section>
      <SettingsSection />
      {isManageOpen && (
        <ManageProfilesSheet onClose={() => setIsManageOpen(false)} />
      )}
    </Screen>
  );
}
