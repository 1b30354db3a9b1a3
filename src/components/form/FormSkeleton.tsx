import { Skeleton, SkeletonGroup } from '../Skeleton';
import { radii, sizes } from '../../theme';

/** Two labelled fields and a multiline one. */
export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="30%" />
      <Skeleton height={sizes.control} radius={radii.input} />
      <Skeleton width="40%" />
      <Skeleton height={sizes.control} radius={radii.input} />
      <Skeleton width="35%" />
      <Skeleton height={144} radius={radii.input} />
    </SkeletonGroup>
  );
}
