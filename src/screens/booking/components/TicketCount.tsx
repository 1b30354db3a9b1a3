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
    <View style={styles.field}>
      <View style={styles.row}>
        <Text weight="semibold">Tickets</Text>
        <Stepper label="tickets" {...stepperProps} />
      </View>
      {ticketCovers ? (
        <Text variant="caption" color="textSecondary">
          Each covers: {ticketCovers}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
