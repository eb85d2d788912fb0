import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {spacing} from '../../assets/theme';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {formatFieldValue} from '../../domain/fieldLink';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {setFieldVisibility} from '../../redux/profiles/profileThunks';
import {CardSummary} from '../parts/CardSummary';
import {describeField, describeFieldVisibility} from '../parts/describeField';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** The user's own card, with a switch for each link. A locked profile is read-only. */
export function ProfileCard({profile, isLocked, onEdit}) {
  const {t} = useTranslation();
  const {username, photoThumb, interests} = profile;

  return (
    <Card>
      <CardSummary
        card={{username, thumb: photoThumb, interests}}
        action={
          !isLocked && (
            <IconButton
              icon="pencil-outline"
              label={t('profile.edit')}
              variant="tonal"
              onPress={onEdit}
            />
          )
        }
        style={styles.summary}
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
  summary: {padding: 14, paddingRight: spacing.small},
});
