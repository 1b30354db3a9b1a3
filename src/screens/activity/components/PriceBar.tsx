import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { spacing } from '../../../theme';
import { formatAvailability } from '../../../utils/availability';
import { formatPrice } from '../../../utils/price';

interface PriceBarProps {
  activity: ActivityCard;
  listingUrl?: string | null;
  isBookable?: boolean;
}

export function PriceBar({ activity, listingUrl, isBookable }: PriceBarProps) {
  const { priceCents, currency, availability } = activity;
  const openUrl = useOpenUrl();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const isFullyBooked = availability.kind === 'fullyBooked';
  const showsBook = isBookable && (availability.kind === 'session' || isFullyBooked);
  const hasButton = showsBook || Boolean(listingUrl);

  return (
    <ActionBar style={styles.bar}>
      <View accessible style={[styles.summary, !hasButton && styles.fullWidthSummary]}>
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {formatPrice(priceCents, currency)}
          {priceCents > 0 && (
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {' per ticket'}
            </Text>
          )}
        </Text>
        <Text
          variant={hasButton ? 'caption' : 'label'}
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
        >
          {availability.kind === 'session' && 'Next: '}
          {formatAvailability(availability)}
        </Text>
        {showsBook && !isOnline && (
          <Text variant="caption" weight="medium" color="warning" maxFontSizeMultiplier={1.5}>
            Connect to book
          </Text>
        )}
      </View>
      {showsBook && (
        <Button
          label={isFullyBooked ? 'Join waitlist' : 'Book'}
          disabled={!isOnline}
          onPress={() => requireSignIn({ name: 'Booking', params: { activityId: activity.id } })}
          style={styles.bookButton}
        />
      )}
      {listingUrl && !showsBook ? (
        <Button label="View listing" onPress={() => openUrl(listingUrl)} style={styles.button} />
      ) : null}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  fullWidthSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bookButton: { width: '42%' },
  button: { maxWidth: '50%' },
});
