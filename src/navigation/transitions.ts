import { type StackNavigationOptions, TransitionPresets } from '@react-navigation/stack';

/** For a screen with a close button. It covers the whole screen, so safe areas stay the same. */
export const modalOptions: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};
