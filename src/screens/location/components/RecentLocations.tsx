import { View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { type SearchLocation, useSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatDistance, getDistanceKm } from '../../../utils/distance';
import { joinDetails } from '../../../utils/text';
import { isDestination } from '../../../utils/trips';

interface RecentLocationsProps {
  onSelect: (location: SearchLocation) => void;
}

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
          const isDistant = isDestination(recentLocation, location);
          return (
            <ListRow
              key={`${recentLocation.lat},${recentLocation.lng}`}
              title={recentLocation.label}
              subtitle={joinDetails(
                recentLocation.postalCode ?? (isDistant && 'Destination'),
                `${formatDistance(distanceKm)} away`,
              )}
              leading={<IconCircle icon={isDistant ? 'bag-suitcase-outline' : 'history'} />}
              onPress={() => onSelect(recentLocation)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
