import { useState } from 'react';

import type { ActivityCard } from '../../api';
import { useOptionalSearchLocation } from '../../contexts/SearchLocationContext';
import { useOpenedActivityCard } from '../../hooks/useOpenActivity';
import { useActivityCards } from '../../hooks/useSearch';
import { getVenueDate } from '../../utils/venueTime';

export interface Visit {
  /** The activity's availability and fit from `fromDate`, or else its next ones. */
  card: ActivityCard | undefined;
  /** Set while the screen starts at a later day than the activity's next one. */
  fromDate?: string;
  showAllDates: () => void;
}

function getStartDate(card: ActivityCard | undefined): string | undefined {
  const startsAt = card?.availability.startsAt;
  return startsAt ? getVenueDate(startsAt) : undefined;
}

/** Follows the day of the tapped card, which a date filter may have chosen, or else the trip's. */
export function useVisit(activityId: string, activity: ActivityCard | undefined): Visit {
  const { location, trip } = useOptionalSearchLocation();
  const openedCard = useOpenedActivityCard(activityId);
  const [fromDate, setFromDate] = useState(getStartDate(openedCard) ?? trip?.fromDate);
  const nextDate = getStartDate(activity);
  const isLater = fromDate !== undefined && nextDate !== undefined && fromDate > nextDate;
  const cardsQuery = useActivityCards(
    [activityId],
    { lat: location?.lat, lng: location?.lng, fromDate },
    { enabled: isLater },
  );
  const laterCard = cardsQuery.data ? cardsQuery.data.items[0] : openedCard;
  const showAllDates = () => setFromDate(undefined);

  // An activity that ends before `fromDate` must still show its dates and stay bookable.
  return isLater && laterCard && laterCard.availability.kind !== 'noDates'
    ? { card: laterCard, fromDate, showAllDates }
    : { card: activity ?? openedCard, showAllDates };
}
