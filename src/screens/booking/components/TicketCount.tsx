import { StyleSheet, View } from 'react-native';

import { Stepper } from '../../../components/form/Stepper';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface TicketCountProps {
  ticketCovers: string;
  value: number;
  min: number;
  max: number;
  onChange: (qty: number) => void;
}

export function TicketCount({ ticketCovers, ...stepperProps }: TicketCountProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold">Tickets</Text>
        {ticketCovers ? (
          <Text variant="caption" color="textSecondary">
            Each covers: {ticketCovers}
          </Text>
        ) : null}
      </View>
      <Stepper label="tickets" {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
