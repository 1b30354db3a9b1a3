import { StyleSheet, View } from 'react-native';

import type { OpeningPeriod } from '../../../api';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { groupHoursByWeekday } from '../openingHours';

interface OpeningHoursProps {
  periods: OpeningPeriod[];
}

export function OpeningHours({ periods }: OpeningHoursProps) {
  return (
    <Card style={styles.card}>
      {groupHoursByWeekday(periods).map(({ weekdayName, timeRanges }) => (
        <View key={weekdayName} accessible style={styles.row}>
          <Text variant="label" color="textSecondary">
            {weekdayName}
          </Text>
          <Text
            variant="label"
            weight="medium"
            color={timeRanges.length > 0 ? 'text' : 'textMuted'}
            align="right"
            style={styles.hours}
          >
            {timeRanges.join('\n') || 'Closed'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  hours: { flex: 1 },
});
