import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {InterestPills} from '../../components/InterestPills';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useTheme} from '../../components/ThemeProvider';
import {formatFieldValue} from '../../domain/fieldLink';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {setFieldVisibility} from '../../redux/profiles/profileThunks';
import {describeField} from '../shared/describeField';
import {useSafeDispatch} from '../shared/useSafeDispatch';

/** The user's own card, with a switch for each link. A locked profile is read-only. */
export function ProfileCard({profile, isLocked, onEdit}) {
  const {t} = useTranslation();

  return (
    <Card>
      <ProfileSummary
        profile={profile}
        onEdit={isLocked ? undefined : onEdit}
      />
      {profile.fields.map(field => (
        <OwnFieldRow
          key={field.id}
          profileId={profile.id}
          field={field}
          isLocked={isLocked}
        />
      ))}
      {profile.fields.length === 0 && !isLocked && (
        <ListRow
          icon="plus"
          title={t('profileEditor.links.add')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

function ProfileSummary({profile, onEdit}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const avatar = (
    <Avatar username={profile.username} thumb={profile.photoThumb} size={64} />
  );
  const editButton = onEdit && (
    <IconButton
      icon="pencil-outline"
      label={t('profile.edit')}
      variant="tonal"
      onPress={onEdit}
    />
  );
  const username = <AppText variant="heading">{profile.username}</AppText>;

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        {avatar}
        <View style={styles.fill}>{!isLargeText && username}</View>
        {editButton}
      </View>
      {isLargeText && username}
      <InterestPills interestIds={profile.interests} isSmall />
    </View>
  );
}

function OwnFieldRow({profileId, field, isLocked}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const rowProps = {
    icon: FIELD_ICONS[field.type],
    title: formatFieldValue(field),
  };

  function changeVisibility(visible) {
    dispatchSafely(triggerHaptic('selection'));
    dispatchSafely(setFieldVisibility(profileId, field.id, visible));
  }

  if (isLocked) {
    return <ListRow {...rowProps} subtitle={t(`fields.types.${field.type}`)} />;
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={field.visible ? t('fields.visible') : t('fields.hidden')}
      label={t('fields.show', {field: describeField(field, t)})}
      isOn={field.visible}
      onChange={changeVisibility}
    />
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.compact, padding: 14},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.compact},
  fill: {flex: 1},
});
