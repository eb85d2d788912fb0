import {FadeIn, FadeOut} from 'react-native-reanimated';
import {TRANSITION_DURATION_MS} from '../assets/theme';

export const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS);
export const FADE_OUT = FadeOut.duration(TRANSITION_DURATION_MS);
