import { useNavigation } from '@react-navigation/native';

import type { NearestPlace } from '../../../api';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { DEFAULT_RADIUS_KM, useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useNearestPlaces } from '../../../hooks/useNearbyActivities';
import { stateImages } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { formatCount, formatNumber, joinDetails } from '../../../utils/text';
import { formatTripDates, getPlaceName, type TripDates } from '../../../utils/trips';

export function NoNearbyActivities() {
  const { trip } = useSearchLocation();

  return trip ? <NoTripActivities trip={trip} /> : <NoListedActivities />;
}

function NoTripActivities({ trip }: { trip: TripDates }) {
  const { location, setTrip } = useSearchLocation();

  return (
    <EmptyState
      compact
      image={stateImages.noActivities}
      title={`Nothing on ${formatTripDates(trip)} yet`}
      message={`Nothing near ${location.label} is listed for those days so far.`}
    >
      <Button label="Show any day" onPress={() => setTrip(undefined)} />
    </EmptyState>
  );
}

function NoListedActivities() {
  const navigation = useNavigation();
  const { location, radiusKm, setLocation, setRadiusKm } = useSearchLocation();
  const placesQuery = useNearestPlaces();
  const places = placesQuery.data?.items ?? [];

  function selectPlace({ lat, lng, label }: NearestPlace) {
    setLocation({ lat, lng, label });
    // A place's count is for the default radius; a smaller one could be empty again.
    setRadiusKm(Math.max(radiusKm, DEFAULT_RADIUS_KM));
  }

  return (
    <EmptyState
      compact
      image={stateImages.noActivities}
      title="No activities here yet"
      message={`Nothing is listed within ${formatDistance(radiusKm)} of ${getPlaceName(location)}.`}
    >
      {placesQuery.isLoading && <ListSkeleton rowCount={2} />}
      {places.length > 0 && (
        <ListGroup title="Nearest places with things to do">
          {places.map((place) => (
            <ListRow
              key={`${place.lat},${place.lng}`}
              title={place.label}
              subtitle={describePlace(place)}
              leading={<IconCircle icon="map-marker-outline" tone="info" />}
              onPress={() => selectPlace(place)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        label="Choose another place"
        variant={places.length > 0 ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('LocationPicker')}
      />
    </EmptyState>
  );
}

function describePlace({ count, isCapped, distanceKm }: NearestPlace): string {
  const activityCount = isCapped
    ? `${formatNumber(count)}+ activities`
    : formatCount(count, 'activity', 'activities');
  return joinDetails(activityCount, `${formatDistance(distanceKm)} away`);
}
