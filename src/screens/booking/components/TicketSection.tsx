import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { QueryNotice } from '../../../components/QueryNotice';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme';
import { formatAmount } from '../../../utils/price';
import { formatTotal } from '../../bookings/describeBooking';
import { CancellationTerms } from '../../bookings/components/CancellationTerms';
import type { BookingFormState } from '../useBookingForm';
import { TicketCount } from './TicketCount';

interface TicketSectionProps {
  state: BookingFormState;
  ticketCovers: string;
}

export function TicketSection({ state, ticketCovers }: TicketSectionProps) {
  const { quoteQuery, option, setChosenQty } = state;
  const quote = quoteQuery.data;

  if (quoteQuery.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={160} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (!quote || !option || quoteQuery.isError) {
    return (
      <QueryNotice query={quoteQuery} offlineMessage="Tickets will load when you’re connected." />
    );
  }
  const total = formatTotal({ totalCents: option.totalCents, currency: quote.currency });
  return (
    <>
      <Card style={styles.card}>
        <TicketCount
          ticketCovers={ticketCovers}
          value={option.qty}
          min={1}
          max={quote.options.length}
          onChange={setChosenQty}
        />
        <Divider />
        {quote.priceCents > 0 && (
          <View accessible style={styles.row}>
            <Text variant="label" color="textSecondary">
              {option.qty} × {formatAmount(quote.priceCents, quote.currency)}
            </Text>
            <Text variant="label" color="textSecondary">
              {total}
            </Text>
          </View>
        )}
        <View accessible aria-label={`Total: ${total}`} aria-live="polite" style={styles.row}>
          <Text weight="semibold">Total</Text>
          <Text variant="heading">{total}</Text>
        </View>
      </Card>
      <CancellationTerms
        cancellableUntil={quote.cancellableUntil}
        isFree={quote.priceCents === 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
