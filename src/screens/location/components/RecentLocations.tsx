import { View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { type SearchLocation, useSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatDistance, getDistanceKm } from '../../../utils/distance';
import { joinDetails } from '../../../utils/text';

interface RecentLocationsProps {
  onSelect: (location: SearchLocation) => void;
}

const MIN_DESTINATION_DISTANCE_KM = 100;

export function RecentLocations({ onSelect }: RecentLocationsProps) {
  const { location, recentLocations } = useSearchLocation();

  if (recentLocations.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Recent" />
      <ListGroup plain>
        {recentLocations.map((recentLocation) => {
          const distanceKm = getDistanceKm(location, recentLocation);
          const isDestination = distanceKm >= MIN_DESTINATION_DISTANCE_KM;
          return (
            <ListRow
              key={`${recentLocation.lat},${recentLocation.lng}`}
              title={recentLocation.label}
              subtitle={joinDetails(
                recentLocation.postalCode ?? (isDestination && 'Destination'),
                `${formatDistance(distanceKm)} away`,
              )}
              leading={<IconCircle icon={isDestination ? 'bag-suitcase-outline' : 'history'} />}
              onPress={() => onSelect(recentLocation)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
