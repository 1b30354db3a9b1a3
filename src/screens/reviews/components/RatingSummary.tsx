import { View } from 'react-native';

import type { ReviewSummary } from '../../../api';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { Stars } from './Stars';

/** The average and the histogram; `summary.ratingCount` must be positive. */
export function RatingSummary({ summary }: { summary: ReviewSummary }) {
  const styles = useStyles();
  const { ratingAvg, ratingCount, histogram } = summary;
  const average = ratingAvg.toFixed(1);

  return (
    <View style={styles.summary}>
      <View
        accessible
        aria-label={`Average ${average} from ${formatCount(ratingCount, 'review')}`}
        style={styles.average}
      >
        <Text variant="title">{average}</Text>
        <Stars rating={Number(average)} />
        <Text variant="caption" color="textMuted">
          {formatCount(ratingCount, 'review')}
        </Text>
      </View>
      <View style={styles.histogram}>
        {histogram.map(({ rating, count }) => (
          <View
            key={rating}
            accessible
            aria-label={`${formatCount(rating, 'star')}: ${formatCount(count, 'review')}`}
            style={styles.bucket}
          >
            <Text variant="caption" color="textMuted" style={styles.rating}>
              {rating}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * count) / ratingCount}%` }]} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: 2 },
  histogram: { flex: 1 },
  bucket: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rating: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.text },
}));
