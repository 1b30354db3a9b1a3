import type { ReactNode } from 'react';

import type { ActivityCard } from '../../api';
import { getPagedItems } from '../../utils/paging';
import { joinDetails } from '../../utils/text';
import { ActivityRowsSkeleton } from '../activity/ActivityRow';
import { describeActivity } from '../activity/describeActivity';
import { FitPill } from '../activity/FitPill';
import type { PagedQuery } from '../PagedList';
import { QueryView } from '../QueryView';
import { ShowMoreButton } from '../ShowMoreButton';
import { ChoiceRow } from './ChoiceRow';

export interface ChoiceProps {
  addedIds?: string[];
  onChoose: (activity: ActivityCard) => void;
}

interface ChoiceListProps extends ChoiceProps {
  activities: ActivityCard[];
  emptyState: ReactNode;
}

interface PagedChoiceListProps extends Omit<ChoiceListProps, 'activities'> {
  query: PagedQuery<ActivityCard>;
}

export function ChoiceList({ activities, emptyState, addedIds, onChoose }: ChoiceListProps) {
  if (activities.length === 0) {
    return emptyState;
  }
  return activities.map((activity) => {
    const { availability, ages, price, distance } = describeActivity(activity);
    return (
      <ChoiceRow
        key={activity.id}
        badge={<FitPill fit={activity.fit} />}
        activity={activity}
        subtitle={availability}
        caption={joinDetails(ages, price, distance)}
        isAdded={addedIds?.includes(activity.id)}
        onChoose={onChoose}
      />
    );
  });
}

export function PagedChoiceList({ query, ...listProps }: PagedChoiceListProps) {
  return (
    <QueryView compact query={query} skeleton={<ActivityRowsSkeleton />}>
      {(data) => (
        <>
          <ChoiceList activities={getPagedItems(data)} {...listProps} />
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}
