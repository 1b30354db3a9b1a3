import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import type { ChoiceProps } from '../../../components/activityChooser/ChoiceList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { ChoiceRow } from '../../../components/activityChooser/ChoiceRow';
import { Text } from '../../../components/Text';
import { useTrendingActivities } from '../../../hooks/useEditorCuration';
import type { MapCircle } from '../../../services/map/types';
import { stateImages } from '../../../theme';
import { formatAgeLabel } from '../../../utils/ages';
import { formatPrice } from '../../../utils/price';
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
          <>
            <Text variant="label" color="textSecondary">
              Most booked and saved in the last two weeks
            </Text>
            {items.map(({ activity, bookingCount, saveCount }) => (
              <ChoiceRow
                key={activity.id}
                activity={activity}
                subtitle={joinDetails(
                  bookingCount > 0 && formatCount(bookingCount, 'booking'),
                  saveCount > 0 && formatCount(saveCount, 'save'),
                )}
                caption={joinDetails(
                  formatAgeLabel(activity),
                  formatPrice(activity.priceCents, activity.currency),
                )}
                isAdded={addedIds?.includes(activity.id)}
                onChoose={onChoose}
              />
            ))}
          </>
        )
      }
    </QueryView>
  );
}
