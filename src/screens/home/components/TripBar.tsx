import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatTripDates, isDestination } from '../../../utils/trips';
import { TripDatesSheet } from '../../location/components/TripDatesSheet';

/** The trip's dates and the return to the home location; hidden near home without dates. */
export function TripBar() {
  const { location, homeLocation, trip, setLocation, setTrip } = useSearchLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!homeLocation || !(trip || isDestination(location, homeLocation))) {
    return null;
  }
  return (
    <ChipGroup>
      {trip ? (
        <Chip
          selected
          icon="bag-suitcase-outline"
          label={formatTripDates(trip)}
          accessibilityLabel={`Remove trip dates, ${formatTripDates(trip)}`}
          trailingIcon="close"
          onPress={() => setTrip(undefined)}
        />
      ) : (
        <Chip icon="calendar-plus" label="Add trip dates" onPress={() => setIsSheetOpen(true)} />
      )}
      {homeLocation.label !== location.label && (
        <Chip
          icon="home-variant-outline"
          label="Back home"
          accessibilityLabel={`Back home to ${homeLocation.label}`}
          onPress={() => setLocation(homeLocation)}
        />
      )}
      {isSheetOpen && <TripDatesSheet onClose={() => setIsSheetOpen(false)} />}
    </ChipGroup>
  );
}
