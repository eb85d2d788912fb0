import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` once, whenever it changes to non-empty text, unless the
 * calling screen is not focused. iOS has no live regions, so this serves both platforms.
 */
export function useAnnouncement(message) {
  // Undefined outside a navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
