import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii } from '../../../theme';

export function ActivitySkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={220} radius={radii.card} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="40%" />
      <Skeleton height={84} radius={radii.tile} />
      <Skeleton />
      <Skeleton width="80%" />
    </SkeletonGroup>
  );
}

export function SectionSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={120} radius={radii.tile} />
    </SkeletonGroup>
  );
}
