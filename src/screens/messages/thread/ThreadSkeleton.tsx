import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';

const BUBBLE_WIDTHS = ['70%', '55%', '45%', '65%'] as const;

export function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={sizes.touchTarget}
          radius={radii.card}
          style={index % 2 === 1 && styles.ownBubble}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  ownBubble: { alignSelf: 'flex-end' },
});
