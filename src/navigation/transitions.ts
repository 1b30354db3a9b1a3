import { CardStyleInterpolators, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** For a screen with a close button. It covers the whole screen, so safe areas stay the same. */
export const modalOptions: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** Fades in place of sliding when the phone reduces motion, a setting that the stack ignores. */
export function useTransitionOptions(): StackNavigationOptions {
  // `animation: 'fade'` would also turn the swipe back into a vertical gesture.
  return useReducedMotion()
    ? { cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter }
    : {};
}
