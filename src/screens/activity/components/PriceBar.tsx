import { StyleSheet, View } from 'react-native';

import type { ActivityCard } from '../../../api';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { spacing } from '../../../theme';
import { formatAvailability } from '../../../utils/availability';
import { formatPrice } from '../../../utils/price';

interface PriceBarProps {
  activity: ActivityCard;
  listingUrl?: string | null;
}

export function PriceBar({ activity, listingUrl }: PriceBarProps) {
  const { priceCents, currency, availability } = activity;
  const openUrl = useOpenUrl();

  return (
    <ActionBar style={styles.bar}>
      <View accessible style={[styles.summary, !listingUrl && styles.fullWidthSummary]}>
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {formatPrice(priceCents, currency)}
          {priceCents > 0 && (
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {' per ticket'}
            </Text>
          )}
        </Text>
        <Text
          variant={listingUrl ? 'caption' : 'label'}
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
        >
          {availability.kind === 'session' && 'Next: '}
          {formatAvailability(availability)}
        </Text>
      </View>
      {listingUrl ? (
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
  button: { maxWidth: '50%' },
});
