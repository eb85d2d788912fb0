import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Chip, ChipRow} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {SearchField} from '../../components/SearchField';
import {MAX_SEARCH_LENGTH} from '../../domain/limits';
import {selectNearbyPeerIds} from '../../redux/radar/peerSelectors';
import {
  radarOrderChanged,
  radarQueryChanged,
  selectRadarOrder,
  selectRadarQuery,
} from '../../redux/radar/radarSlice';

const ORDERS = ['nearest', 'in_common'];

/** The count, order and search of the list. `onRefreshOrder`, unless null, adds a button for it. */
export function PeerListToolbar({
  hasRows,
  isSearchOpen,
  onOpenSearch,
  onCloseSearch,
  onRefreshOrder,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const count = useSelector(state => selectNearbyPeerIds(state).length);
  const selectedOrder = useSelector(selectRadarOrder);
  const query = useSelector(selectRadarQuery);

  if (!hasRows && !isSearchOpen) {
    return null;
  }
  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <AppText role="heading" variant="heading" style={styles.count}>
          {t('radar.nearbyCount', {count})}
        </AppText>
        <ChipRow style={styles.controls}>
          <ChipRow
            role="radiogroup"
            aria-label={t('radar.order.label')}
            style={styles.orders}
          >
            {ORDERS.map(order => (
              <Chip
                key={order}
                role="radio"
                label={t(`radar.order.${order}`)}
                isSelected={order === selectedOrder}
                onPress={() => dispatch(radarOrderChanged(order))}
              />
            ))}
          </ChipRow>
          {onRefreshOrder && (
            <IconButton
              icon="refresh"
              label={t('radar.order.refresh')}
              variant="muted"
              onPress={onRefreshOrder}
            />
          )}
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={t(isSearchOpen ? 'radar.search.close' : 'radar.search.open')}
            variant="muted"
            onPress={isSearchOpen ? onCloseSearch : onOpenSearch}
          />
        </ChipRow>
      </View>
      {isSearchOpen && (
        <SearchField
          label={t('radar.search.label')}
          placeholder={t('radar.search.placeholder')}
          value={query}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          onChangeText={text => dispatch(radarQueryChanged(text))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: spacing.tiny, paddingVertical: spacing.tiny},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  count: {flexGrow: 1},
  // The negative margin aligns the last button's circle, not its touch target, with the rows.
  controls: {flexShrink: 1, columnGap: 2, marginRight: -spacing.tiny},
  orders: {flexShrink: 1, columnGap: 6},
});
