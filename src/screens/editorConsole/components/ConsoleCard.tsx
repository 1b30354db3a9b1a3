import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';

export function ConsoleCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

export function ConsoleCardsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 3 }, (_, cardIndex) => (
        <ConsoleCard key={cardIndex}>
          <Skeleton width="40%" height={sizes.statusPill} radius={radii.pill} />
          <Skeleton width="75%" />
          <Skeleton width="50%" height={12} />
          <Skeleton height={sizes.touchTarget} radius={radii.button} />
        </ConsoleCard>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
