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
import {describeField, describeFieldVisibility} from '../shared/describeField';
import {useSafeDispatch} from '../shared/useSafeDispatch';

// A longer username or more interests do not fit beside the avatar, and go below it.
const MAX_INLINE_USERNAME_LENGTH = 14;
const MAX_INLINE_INTEREST_COUNT = 3;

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
  const {username, photoThumb, interests} = profile;
  const isInline =
    !isLargeText &&
    interests.length <= MAX_INLINE_INTEREST_COUNT &&
    username.length <= MAX_INLINE_USERNAME_LENGTH;
  const details = (
    <View style={styles.details}>
      <AppText variant="heading">{username}</AppText>
      <InterestPills interestIds={interests} isSmall />
    </View>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.topLine}>
        <Avatar username={username} thumb={photoThumb} size={64} />
        <View style={styles.inlineSlot}>{isInline && details}</View>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('profile.edit')}
            variant="tonal"
            onPress={onEdit}
          />
        )}
      </View>
      {!isInline && details}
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
      subtitle={describeFieldVisibility(field, t)}
      isTitleTruncated
      label={t('fields.show', {field: describeField(field, t)})}
      isOn={field.visible}
      onChange={changeVisibility}
    />
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.small, padding: 14, paddingRight: spacing.small},
  topLine: {flexDirection: 'row', alignItems: 'center'},
  inlineSlot: {flex: 1, paddingLeft: spacing.compact},
  details: {gap: 6},
});
