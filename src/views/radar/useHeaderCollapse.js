import {useState} from 'react';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DIAL_AREA_HEIGHT} from './dialLayout';

/** Used until the first layout, so the list does not jump at the default text size. */
const ESTIMATED_HEIGHT = DIAL_AREA_HEIGHT + 80;

/**
 * Follows the list's scroll position on the UI thread. `offset` is the shared distance, in dp, by
 * which the header has collapsed. `isCollapsed` is true once the list has scrolled past the dial,
 * or at all without `hasDial`. `handleLayout` measures `expandedHeight`.
 */
export function useHeaderCollapse(hasDial) {
  const maxOffset = hasDial ? DIAL_AREA_HEIGHT : 0;
  const [expandedHeight, setExpandedHeight] = useState(ESTIMATED_HEIGHT);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollY = useSharedValue(0);
  const offset = useDerivedValue(() => clamp(scrollY.get(), 0, maxOffset));
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollY.set(event.contentOffset.y);
  });

  useAnimatedReaction(
    () => scrollY.get() > maxOffset,
    (isPastDial, wasPastDial) => {
      if (isPastDial !== Boolean(wasPastDial)) {
        scheduleOnRN(setIsCollapsed, isPastDial);
      }
    },
  );

  return {
    offset,
    expandedHeight,
    isCollapsed,
    handleScroll,
    handleLayout: event => setExpandedHeight(event.nativeEvent.layout.height),
  };
}
