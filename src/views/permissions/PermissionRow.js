import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {
  openSystemSettings,
  requestPermission,
} from '../../redux/device/deviceThunks';
import {useSafeDispatch} from '../parts/useSafeDispatch';

const PERMISSION_ICONS = {
  bluetooth: 'bluetooth',
  location: 'map-marker-outline',
  nearbyWifi: 'wifi',
  notifications: 'bell-outline',
};

export function PermissionRow({permission: {id, status, isRequired}}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const title = t(`permissions.rows.${id}.title`);
  const context = isRequired ? 'required' : undefined;

  const actionsByStatus = {
    granted: (
      <View style={styles.granted}>
        <Icon name="check-circle" size={20} color="success" />
        <AppText variant="label" color="success">
          {t('permissions.allowed')}
        </AppText>
      </View>
    ),
    not_asked: (
      <Chip
        label={t('permissions.allow')}
        accessibilityHint={title}
        variant={isRequired ? 'primary' : 'tonal'}
        onPress={() => dispatchSafely(requestPermission(id))}
      />
    ),
    denied: (
      <Chip
        label={t('common.openSettings')}
        accessibilityHint={title}
        variant="tonal"
        onPress={() => dispatchSafely(openSystemSettings())}
      />
    ),
  };

  return (
    <ListRow
      icon={PERMISSION_ICONS[id]}
      title={title}
      subtitle={
        status === 'denied'
          ? t(`permissions.rows.${id}.denied`, {context})
          : t(`permissions.rows.${id}.purpose`, {context})
      }
      action={actionsByStatus[status]}
    />
  );
}

const styles = StyleSheet.create({
  granted: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
});
