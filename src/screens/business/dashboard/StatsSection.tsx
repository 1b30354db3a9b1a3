import { StyleSheet, View } from 'react-native';

import type { ProviderDashboard } from '../../../api';
import { StatTiles } from '../../../components/StatTiles';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/text';

interface StatsSectionProps {
  dashboard: ProviderDashboard;
}

export function StatsSection({ dashboard }: StatsSectionProps) {
  const { bookingCount, seats, ratingAvg } = dashboard;
  const filledText = seats.filledPercent === null ? '–' : `${seats.filledPercent}%`;

  return (
    <View style={styles.section}>
      <StatTiles
        large
        stats={[
          {
            icon: 'ticket-confirmation-outline',
            label: 'Bookings',
            value: formatNumber(bookingCount),
          },
          { icon: 'account-multiple-outline', label: 'Seats filled', value: filledText },
          { icon: 'star-outline', label: 'Rating', value: ratingAvg?.toFixed(1) ?? 'New' },
        ]}
      />
      <Text variant="caption" color="textMuted">
        Bookings and seats are for the next 7 days.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
