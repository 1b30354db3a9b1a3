import { useState } from 'react';

import {
  type SearchLocation,
  useOptionalSearchLocation,
} from '../../contexts/SearchLocationContext';
import { Chip, ChipGroup } from '../Chip';
import { LocationField } from '../LocationField';
import { Text } from '../Text';
import type { ChoiceProps } from './ChoiceList';
import { SearchChoices } from './sources';

interface NearbyChoicesProps extends ChoiceProps {
  /** Where the search starts; by default the user's search location. */
  initialLocation?: SearchLocation;
}

/** A search around a location that the user can change without moving Home's. */
export function NearbyChoices({ initialLocation, ...choiceProps }: NearbyChoicesProps) {
  const { location: userLocation, radiusKm } = useOptionalSearchLocation();
  const [location, setLocation] = useState(initialLocation ?? userLocation);

  if (!location) {
    return (
      <>
        <Text color="textSecondary">Where should we look?</Text>
        <LocationField autoFocus onSelect={setLocation} />
      </>
    );
  }
  return (
    <>
      <ChipGroup>
        <Chip
          icon="map-marker-outline"
          trailingIcon="chevron-down"
          label={`Near ${location.label}`}
          accessibilityLabel={`Near ${location.label}, change location`}
          onPress={() => setLocation(null)}
        />
      </ChipGroup>
      <SearchChoices area={{ lat: location.lat, lng: location.lng, radiusKm }} {...choiceProps} />
    </>
  );
}
