import { Notice } from '../../../components/Notice';
import { useOptionalSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatTripDates } from '../../../utils/trips';

/** Says why a list's cards start at a later date. Renders nothing without a trip. */
export function TripNotice() {
  const { trip } = useOptionalSearchLocation();

  return trip ? (
    <Notice
      icon="bag-suitcase-outline"
      message={`Showing dates from your trip, ${formatTripDates(trip)}.`}
    />
  ) : null;
}
