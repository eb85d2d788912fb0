import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isActive`, Android's back button calls `onBack` and does not navigate. */
export function useBackButton(isActive, onBack) {
  // The newest subscription runs first, so a changed `onBack` must not subscribe again.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
