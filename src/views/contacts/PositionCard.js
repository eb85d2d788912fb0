import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {radius} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {MapComponentContext} from '../../components/MapComponentContext';
import {useSnackbar} from '../../components/SnackbarProvider';
import {useTheme} from '../../components/ThemeProvider';
import {useAnnouncement} from '../../components/useAnnouncement';
import {selectIsOnline} from '../../redux/device/deviceSlice';
import {copyText} from '../../redux/device/deviceThunks';
import {LocalPin} from './LocalPin';

const DISPLAYED_DECIMAL_COUNT = 4;
const COPIED_DECIMAL_COUNT = 6;

function formatCoordinates({lat, lng}, t) {
  const formatAngle = (key, angle) =>
    t(key, {degrees: Math.abs(angle).toFixed(DISPLAYED_DECIMAL_COUNT)});
  return t('contacts.position.coordinates', {
    latitude: formatAngle(
      lat < 0 ? 'contacts.position.south' : 'contacts.position.north',
      lat,
    ),
    longitude: formatAngle(
      lng < 0 ? 'contacts.position.west' : 'contacts.position.east',
      lng,
    ),
  });
}

/** The pin and coordinates. The map mounts only on request: its tiles reveal the area to the provider. */
export function PositionCard({position, removeButton}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const MapComponent = useContext(MapComponentContext);
  const isOnline = useSelector(selectIsOnline);
  // 'idle', 'shown', or 'offline' after a request without a connection.
  const [mapStatus, setMapStatus] = useState('idle');
  const canShowMap = MapComponent !== null && mapStatus !== 'shown';
  const offlineMessage =
    mapStatus === 'offline' && !isOnline
      ? t('contacts.position.mapOffline')
      : null;
  useAnnouncement(offlineMessage);

  function copyCoordinates() {
    const angles = [position.lat, position.lng].map(angle =>
      angle.toFixed(COPIED_DECIMAL_COUNT),
    );
    dispatch(copyText(angles.join(', ')));
    showSnackbar({message: t('contacts.position.copied')});
  }

  return (
    <>
      <Card>
        <View>
          <View style={styles.picture}>
            {mapStatus === 'shown' ? (
              <MapComponent position={position} style={styles.map} />
            ) : (
              <LocalPin />
            )}
            <View
              style={[styles.removeButton, {backgroundColor: colors.surface}]}
            >
              {removeButton}
            </View>
          </View>
          <ListRow
            title={formatCoordinates(position, t)}
            subtitle={t('contacts.position.accuracy', {
              meters: Math.ceil(position.accuracyM),
            })}
            accessibilityHint={t('contacts.position.copy')}
            onPress={copyCoordinates}
            action={
              canShowMap && (
                <Chip
                  label={t('contacts.position.showMap')}
                  variant="tonal"
                  onPress={() => setMapStatus(isOnline ? 'shown' : 'offline')}
                />
              )
            }
          />
        </View>
      </Card>
      {canShowMap && (
        <AppText
          variant="secondary"
          color={offlineMessage ? 'error' : 'textSecondary'}
          style={styles.notice}
        >
          {offlineMessage ?? t('contacts.position.mapNotice')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 150,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  map: {flex: 1},
  removeButton: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: radius.pill,
  },
  notice: {paddingHorizontal: 2},
});
