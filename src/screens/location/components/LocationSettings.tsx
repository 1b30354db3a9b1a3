import { useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { type SearchLocation, useSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatTripDates, getPlaceName } from '../../../utils/trips';
import { RadiusRow } from './RadiusRow';
import { TripDatesSheet } from './TripDatesSheet';

interface LocationSettingsProps {
  onSelect: (location: SearchLocation) => void;
}

export function LocationSettings({ onSelect }: LocationSettingsProps) {
  const { location, homeLocation, trip, setHomeLocation } = useSearchLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isElsewhere = homeLocation && homeLocation.label !== location.label;

  return (
    <>
      <ListGroup>
        <RadiusRow />
        <ListRow
          icon="calendar-blank-outline"
          title="Trip dates"
          value={trip ? formatTripDates(trip) : 'Any time'}
          onPress={() => setIsSheetOpen(true)}
        />
        {isElsewhere && (
          <ListRow
            icon="home-variant-outline"
            title="Back home"
            value={homeLocation.label}
            onPress={() => onSelect(homeLocation)}
          />
        )}
        {isElsewhere && (
          <ListRow
            icon="home-edit-outline"
            title={`Make ${getPlaceName(location)} my home`}
            onPress={() => setHomeLocation(location)}
          />
        )}
      </ListGroup>
      {isSheetOpen && <TripDatesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
