import {useReducedMotion} from 'react-native-reanimated';

/** Returns the screen options of both stacks. Screens draw their own headers. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    cardStyle: {flex: 1},
    ...(isMotionReduced && {animation: 'none'}),
  };
}
