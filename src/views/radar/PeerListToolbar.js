import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Chip, ChipRow} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {SearchField} from '../../components/SearchField';
import {selectNearbyPeerIds} from '../../redux/radar/peerSelectors';
import {
  radarOrderChanged,
  radarQueryChanged,
  selectRadarOrder,
  selectRadarQuery,
} from '../../redux/radar/radarSlice';

const ORDERS = ['nearest', 'in_common'];

/** The layout depends on the window alone, so a growing count never wraps and moves the rows. */
const MIN_SINGLE_LINE_WIDTH = 360;

/** The count, order and search of the list. `onRefreshOrder`, unless null, adds a button for it. */
export function PeerListToolbar({
  isSearchOpen,
  onOpenSearch,
  onCloseSearch,
  onRefreshOrder,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {width, fontScale} = useWindowDimensions();
  const count = useSelector(state => selectNearbyPeerIds(state).length);
  const query = useSelector(selectRadarQuery);
  const isSingleLine =
    width / fontScale >= MIN_SINGLE_LINE_WIDTH && !onRefreshOrder;

  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {t('radar.nearbyCount', {count})}
        </AppText>
        {isSingleLine && <OrderChips />}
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
          label={t(isSearchOpen ? 'radar.search.close' : 'common.search')}
          variant="muted"
          onPress={isSearchOpen ? onCloseSearch : onOpenSearch}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          label={t('radar.search.label')}
          placeholder={t('radar.search.placeholder')}
          value={query}

          autoFocus
          onChangeText={text => dispatch(radarQueryChanged(text))}
        />
      )}
      {!isSingleLine && <OrderChips />}
    </View>
  );
}

function OrderChips() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedOrder = useSelector(selectRadarOrder);

  return (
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
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: spacing.tiny, paddingVertical: spacing.tiny},
  // The negative margin aligns the last button's circle, not its touch target, with the rows.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -spacing.tiny,
  },
  count: {flex: 1},
  orders: {columnGap: 6},
});
