import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { SessionEarnings } from '../../../api';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/price';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatVenueDateTime } from '../../../utils/venueTime';

interface SessionEarningsRowProps {
  session: SessionEarnings;
}

export function SessionEarningsRow({ session }: SessionEarningsRowProps) {
  const navigation = useNavigation();
  const isStacked = useIsNarrowForText();
  const { id, activityTitle, startsAt, booked, isCancelled, amounts } = session;
  const startText = formatVenueDateTime(startsAt);
  const netTexts = amounts.map((amount) => formatAmount(amount.netCents, amount.currency));
  const details = joinDetails(
    isCancelled ? 'Canceled' : formatCount(booked, 'seat'),
    ...amounts
      .filter((amount) => amount.refundedCents > 0)
      .map((amount) => `${formatAmount(amount.refundedCents, amount.currency)} refunded`),
  );

  const card = (
    <Card style={!isStacked && styles.row}>
      <View style={!isStacked && styles.titles}>
        <Text variant="caption" color="textMuted">
          {startText}
        </Text>
        <Text variant="label" weight="semibold">
          {activityTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      <Text
        variant="subheading"
        align={isStacked ? 'left' : 'right'}
        color={isCancelled ? 'textMuted' : 'text'}
      >
        {netTexts.join('\n')}
      </Text>
    </Card>
  );

  // A cancelled session has no roster.
  return isCancelled ? (
    card
  ) : (
    <Touchable
      aria-label={[activityTitle, startText, ...netTexts, details].join(', ')}
      onPress={() => navigation.navigate('Roster', { sessionId: id })}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
