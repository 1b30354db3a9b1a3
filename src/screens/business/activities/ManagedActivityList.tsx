import { useState } from 'react';

import type { ActivityCounts, ActivityStatus, ManagedActivity } from '../../../api';
import { Button } from '../../../components/Button';
import { CardRowsSkeleton } from '../../../components/CardRowsSkeleton';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useOwnActivities, useOwnActivityCounts } from '../../../hooks/useOwnListings';
import { stateImages } from '../../../theme';
import { formatNumber } from '../../../utils/text';
import { ActivityActions } from './ActivityActions';
import { ManagedActivityCard } from './ManagedActivityCard';

interface ManagedActivityListProps {
  /** The operator's provider, for an editor. The default is the user's own. */
  providerId?: string;
  onCreate: () => void;
}

const STATUSES = ['published', 'draft', 'archived'] as const;

const statusLabels = { published: 'Published', draft: 'Drafts', archived: 'Archived' };

const emptyTexts = {
  published: {
    title: 'Nothing published yet',
    message: 'Publish an activity and families nearby can find it.',
  },
  draft: { title: 'No drafts', message: 'Only you can see a draft, so take your time.' },
  archived: {
    title: 'Nothing archived',
    message: 'Archive an activity that you no longer run, and restore it any time.',
  },
};

function buildStatusOptions(counts?: ActivityCounts) {
  return STATUSES.map((value) => ({
    value,
    label: counts ? `${statusLabels[value]} ${formatNumber(counts[value])}` : statusLabels[value],
  }));
}

export function ManagedActivityList({ providerId, onCreate }: ManagedActivityListProps) {
  const [chosenStatus, setChosenStatus] = useState<ActivityStatus>();
  const [selectedActivity, setSelectedActivity] = useState<ManagedActivity>();
  const countsQuery = useOwnActivityCounts(providerId);
  const counts = countsQuery.data;
  const status = chosenStatus ?? STATUSES.find((candidate) => counts?.[candidate]) ?? 'published';
  const activitiesQuery = useOwnActivities(status, providerId);

  return (
    <>
      <PagedList
        query={activitiesQuery}
        onRefresh={() => Promise.all([activitiesQuery.refetch(), countsQuery.refetch()])}
        header={
          <SegmentedControl
            label="Status"
            options={buildStatusOptions(counts)}
            value={status}
            onChange={setChosenStatus}
          />
        }
        renderItem={(activity) => (
          <ManagedActivityCard
            activity={activity}
            providerId={providerId}
            onOpenActions={setSelectedActivity}
          />
        )}
        skeleton={<CardRowsSkeleton />}
        emptyState={
          <EmptyState image={stateImages.noActivities} {...emptyTexts[status]}>
            {status !== 'archived' && (
              <Button
                label={providerId ? 'Add a place' : 'Create an activity'}
                onPress={onCreate}
              />
            )}
          </EmptyState>
        }
      />
      {selectedActivity && (
        <ActivityActions
          activity={selectedActivity}
          providerId={providerId}
          onStatusChange={setChosenStatus}
          onClose={() => setSelectedActivity(undefined)}
        />
      )}
    </>
  );
}
