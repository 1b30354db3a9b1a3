import type { ActivityCard as Activity } from '../../api';
import { PagedList, type PagedListProps } from '../PagedList';
import { ActivityCard, ActivityCardsSkeleton } from './ActivityCard';

type ActivityListProps = Omit<PagedListProps<Activity>, 'renderItem' | 'skeleton'>;

export function ActivityList(listProps: ActivityListProps) {
  return (
    <PagedList
      testID="activity-list"
      renderItem={(activity) => <ActivityCard activity={activity} />}
      skeleton={<ActivityCardsSkeleton />}
      {...listProps}
    />
  );
}
