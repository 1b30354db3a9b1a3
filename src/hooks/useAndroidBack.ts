import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack`, if there is one. The last hook to get one has priority. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  // Subscribing again for each new `onBack` would take the priority from a sheet that opened later.
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
