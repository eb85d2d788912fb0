import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InterestPills} from '../../components/InterestPills';
import {ListRow} from '../../components/ListRow';
import {useTheme} from '../../components/ThemeProvider';
import {formatFieldValue} from '../../domain/fieldLink';
import {
  selectActiveProfile,
  selectOwnCard,
} from '../../redux/profiles/profilesSlice';
import {confirmFirstBroadcast} from '../../redux/radar/radarThunks';
import {useSafeDispatch} from '../shared/useSafeDispatch';

/** Shows exactly the card that will be broadcast, and turns the radar on when the user agrees. */
export function FirstBroadcastSheet({onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();
  const {isLargeText} = useTheme();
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
        <View accessible style={[styles.person, !isLargeText && styles.row]}>
          <Avatar username={card.username} thumb={card.thumb} size={64} />
          <View style={styles.personText}>
            <AppText variant="heading">{card.username}</AppText>
            <InterestPills interestIds={card.interests} isSmall />
          </View>
        </View>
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

const styles = StyleSheet.create({
  person: {gap: spacing.compact, padding: 14},
  row: {flexDirection: 'row'},
  personText: {flexShrink: 1, justifyContent: 'center', gap: spacing.tiny},
});
