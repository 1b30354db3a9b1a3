import * as Haptics from 'expo-haptics';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function playHaptic(): Promise<void> {
  // On Android, selectionAsync runs the vibration motor even when touch feedback is switched off.
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.selectionAsync();
}

/** The base of every control: a button role, pressed and disabled looks, and a light haptic. */
export function Touchable({ onPress, style, disabled, ...pressableProps }: TouchableProps) {
  function handlePress() {
    void playHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
