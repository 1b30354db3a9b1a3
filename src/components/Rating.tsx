import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

interface RatingProps {
  average: number;
  count: number;
  /** Smaller, and without the count. */
  compact?: boolean;
}

/** Renders nothing until there is a rating. */
export function Rating({ average, count, compact }: RatingProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View
      accessible
      aria-label={`Rated ${average.toFixed(1)} from ${formatCount(count, 'review')}`}
      style={styles.row}
    >
      <Icon name="star" size={compact ? 14 : 16} color="star" />
      <Text variant={compact ? 'caption' : 'label'} weight="semibold">
        {average.toFixed(1)}
      </Text>
      {!compact && (
        <Text variant="label" color="textMuted">
          ({formatNumber(count)})
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
