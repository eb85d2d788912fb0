import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {MAX_PROFILE_COUNT} from '../../domain/limits';
import {
  selectActiveProfile,
  selectIsProfileLocked,
  selectProfiles,
} from '../../redux/profiles/profilesSlice';
import {DeleteProfileDialog} from './DeleteProfileDialog';
import {RenameProfileDialog} from './RenameProfileDialog';

/** Lists the profiles with Rename and Delete. A locked profile can only be deleted. */
export function ManageProfilesSheet({onClose}) {
  const {t} = useTranslation();
  const profiles = useSelector(selectProfiles);
  const [profileToRename, setProfileToRename] = useState(null);
  const [profileToDelete, setProfileToDelete] = useState(null);
  const canDelete = profiles.length > 1;

  return (
    <>
      <BottomSheet title={t('profile.profiles')} onClose={onClose}>
        {profiles.length >= MAX_PROFILE_COUNT && (
          <Notice
            icon="information-outline"
            tone="info"
            title={t('profile.limit.title', {max: MAX_PROFILE_COUNT})}
            message={t('profile.limit.message')}
          />
        )}
        <Card>
          {profiles.map(profile => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              canDelete={canDelete}
              onRename={() => setProfileToRename(profile)}
              onDelete={() => setProfileToDelete(profile)}
            />
          ))}
        </Card>
        {!canDelete && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('profile.lastProfile')}
          </AppText>
        )}
      </BottomSheet>
      {profileToRename && (
        <RenameProfileDialog
          profile={profileToRename}
          onClose={() => setProfileToRename(null)}
        />
      )}
      {profileToDelete && (
        <DeleteProfileDialog
          profile={profileToDelete}
          onClose={() => setProfileToDelete(null)}
        />
      )}
    </>
  );
}

function ProfileRow({profile, canDelete, onRename, onDelete}) {
  const {t} = useTranslation();
  const {id, name, username, photoThumb} = profile;
  const isActive = useSelector(selectActiveProfile)?.id === id;
  const isLocked = useSelector(state => selectIsProfileLocked(state, id));
  const inactiveSubtitle = isLocked
    ? t('profile.status.locked', {username})
    : username;

  return (
    <ListRow
      leading={<Avatar username={username} thumb={photoThumb} size={40} />}
      title={name}
      subtitle={
        isActive ? t('profile.status.active', {username}) : inactiveSubtitle
      }
      action={
        <View style={styles.actions}>
          {!isLocked && (
            <IconButton
              icon="pencil-outline"
              label={t('profile.rename.action', {name})}
              onPress={onRename}
            />
          )}
          {canDelete && (
            <IconButton
              icon="delete-outline"
              label={t('profile.delete.action', {name})}
              variant="dangerText"
              onPress={onDelete}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginRight: -spacing.small},
});
