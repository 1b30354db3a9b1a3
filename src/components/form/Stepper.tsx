import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StepperProps {
  /** Names the buttons for screen readers: "tickets" gives "Fewer tickets" and "More tickets". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Fewer ${label}`}
        variant="outlined"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`More ${label}`}
        variant="tinted"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: spacing.xxxl },
});
