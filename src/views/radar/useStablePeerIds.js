import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectBlocks} from '../../redux/blocks/blocksSlice';
import {selectListedPeerIds} from '../../redux/radar/peerSelectors';
import {selectRadarOrder, selectRadarQuery} from '../../redux/radar/radarSlice';
import {selectIsRadarRunning} from '../../redux/radar/radarStatusSelectors';
import {useIsScreenReaderEnabled} from './useIsScreenReaderEnabled';

function appendNewIds(shownIds, listedIds) {
  const shownIdSet = new Set(shownIds);
  const newIds = listedIds.filter(id => !shownIdSet.has(id));
  return newIds.length > 0 ? [...shownIds, ...newIds] : shownIds;
}

/**
 * Returns the `peerIds` to list. Their order is held while a finger is on the list, while
 * `isScrolled`, and under a screen reader, whose focus cannot be observed: arrivals are then
 * appended and departures stay. The user's own changes to the list always apply at once.
 * `refreshOrder` sorts again; it is null without a screen reader, where the hold ends by itself.
 */
export function useStablePeerIds(isScrolled) {
  const listedIds = useSelector(selectListedPeerIds);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [isPressing, setIsPressing] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [refreshCount, setRefreshCount] = useState(0);
  const criteria = {
    order: useSelector(selectRadarOrder),
    query: useSelector(selectRadarQuery),
    blocks: useSelector(selectBlocks),
    isRunning: useSelector(selectIsRadarRunning),
    refreshCount,
  };
  const [shown, setShown] = useState({peerIds: listedIds, criteria});

  const hasSameCriteria = shallowEqual(criteria, shown.criteria);
  const isHeld =
    isPressing || isDragging || isScrolled || isScreenReaderEnabled;
  const peerIds =
    isHeld && hasSameCriteria
      ? appendNewIds(shown.peerIds, listedIds)
      : listedIds;
  if (peerIds !== shown.peerIds || !hasSameCriteria) {
    setShown({peerIds, criteria});
  }

  return {
    peerIds,
    setIsPressing,
    setIsDragging,
    refreshOrder: isScreenReaderEnabled
      ? () => setRefreshCount(refreshCount + 1)
      : null,
  };
}
