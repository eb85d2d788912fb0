import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatFieldValue} from '../../domain/fieldLink';
import {
  selectActiveProfile,
  selectOwnCard,
} from '../../redux/profiles/profilesSlice';
import {confirmFirstBroadcast} from '../../redux/radar/radarThunks';
import {CardSummary} from '../parts/CardSummary';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Shows exactly the card that will be broadcast, and turns the radar on when the user agrees. */
export function FirstBroadcastSheet({onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();

  const profile = useSelector(selectActiveProfile);
  const card = useSelector(selectOwnCard);
  const hiddenFieldCount = profile.fields.length - card.fields.length;

  async function confirmBroadcast() {
    const {isOk} = await dispatchSafely(confirmFirstBroadcast());
    if (isOk) {
      onClose();
    }
  }

  function editProfile() {
    onClose();
    navigation.navigate('ProfileEditor', {profileId: profile.id});
  }

  return (
    <BottomSheet
      title={t('radar.preview.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('radar.preview.confirm')}
          icon="radar"
          onPress={confirmBroadcast}
        />
      }
    >
      <AppText color="textSecondary">{t('radar.preview.message')}</AppText>
      <Card>
        <CardSummary card={card} style={styles.summary} />
        {card.fields.map((field, index) => (
          <ListRow
            key={index}
            icon={FIELD_ICONS[field.type]}
            title={formatFieldValue(field)}
            subtitle={t(`fields.types.${field.type}`)}
          />
        ))}
      </Card>
      {hiddenFieldCount > 0 && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('radar.preview.hiddenFields', {count: hiddenFieldCount})}
        </AppText>
      )}
      <Button
        label={t('radar.preview.edit')}
        variant="text"
        onPress={editProfile}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({summary: {padding: 14}});
