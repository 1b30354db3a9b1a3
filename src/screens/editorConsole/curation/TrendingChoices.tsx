import { ActivityRow, ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import type { ChoiceProps } from '../../../components/activityChooser/ChoiceList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { StatusPill } from '../../../components/StatusPill';
import { useTrendingActivities } from '../../../hooks/useEditorCuration';
import type { MapCircle } from '../../../services/map/types';
import { stateImages } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';

interface TrendingChoicesProps extends ChoiceProps {
  area: MapCircle;
}

export function TrendingChoices({ area, addedIds, onChoose }: TrendingChoicesProps) {
  const trendingQuery = useTrendingActivities(area);

  return (
    <QueryView compact query={trendingQuery} skeleton={<ActivityRowsSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            compact
            image={stateImages.noResults}
            title="Nothing is trending here"
            message="No one has booked or saved anything nearby in the last two weeks."
          />
        ) : (
          items.map(({ activity, bookingCount, saveCount }) => {
            const isAdded = addedIds?.includes(activity.id);
            return (
              <ActivityRow
                key={activity.id}
                title={activity.title}
                photoUrl={activity.photoUrl}
                subtitle={joinDetails(
                  formatCount(bookingCount, 'booking'),
                  formatCount(saveCount, 'save'),
                )}
                caption="In the last two weeks"
                trailing={isAdded && <StatusPill tone="success" icon="check" label="Added" />}
                onPress={isAdded ? undefined : () => onChoose(activity)}
              />
            );
          })
        )
      }
    </QueryView>
  );
}
