import { StyleSheet, View } from 'react-native';

import type { Balance } from '../../../api';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/price';

interface BalanceCardProps {
  balance: Balance;
}

export function BalanceCard({ balance }: BalanceCardProps) {
  const { currency, owedCents, upcomingCents, paidOutCents } = balance;

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="label" color="textSecondary">
          Balance in {currency}
        </Text>
        <Text variant="title">{formatAmount(owedCents, currency)}</Text>
        <Text variant="caption" color="textMuted">
          {owedCents < 0
            ? 'You’ve been paid ahead. New earnings settle this first.'
            : 'From finished sessions, after refunds and payouts.'}
        </Text>
      </View>
      <ListGroup plain>
        <ListRow
          icon="calendar-clock-outline"
          title="Upcoming"
          value={formatAmount(upcomingCents, currency)}
        />
        <ListRow
          icon="bank-outline"
          title="Paid out"
          value={formatAmount(paidOutCents, currency)}
        />
      </ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
