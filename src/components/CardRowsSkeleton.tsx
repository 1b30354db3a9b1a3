import { Skeleton, SkeletonGroup } from './Skeleton';
import { radii } from '../theme';

/** For a list in which each row is a card. */
export function CardRowsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, rowIndex) => (
        <Skeleton key={rowIndex} height={88} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
