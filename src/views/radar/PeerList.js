import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useDispatch} from 'react-redux';
import {spacing} from '../../assets/theme';
import {visiblePeersChanged} from '../../redux/radar/radarSlice';
import {PeerRow} from './PeerRow';
import {RadarEmptyState} from './RadarEmptyState';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 10};

function getRowKey(peerId) {
  return peerId;
}

/** The virtualized rows of `peerIds`. The two change callbacks report whether a finger is on them. */
export function PeerList({
  ref,
  peerIds,
  header,
  canBounce,
  onScroll,
  onPressingChange,
  onDraggingChange,
}) {
  const dispatch = useDispatch();
  const renderRow = useCallback(
    ({item}) => <PeerRow peerId={item} onPressingChange={onPressingChange} />,
    [onPressingChange],
  );
  const reportVisibleRows = useCallback(
    ({viewableItems}) =>
      dispatch(visiblePeersChanged(viewableItems.map(({item}) => item))),
    [dispatch],
  );

  return (
    <Animated.FlatList
      ref={ref}
      data={peerIds}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={RadarEmptyState}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={7}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleRows}
      onScroll={onScroll}
      onScrollBeginDrag={() => onDraggingChange(true)}
      onScrollEndDrag={() => onDraggingChange(false)}
      bounces={canBounce}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.compact}});
