import { StyleSheet } from 'react-native';

import type { ActivityDetail } from '../../../api';
import { MapPin } from '../../../components/MapPin';
import { Text } from '../../../components/Text';
import { useServices } from '../../../contexts/ServicesContext';
import { getRegionForRadius } from '../../../services/map/region';
import { radii } from '../../../theme';
import { useOpenDirections } from '../directions';
import { Section } from './Section';

interface LocationSectionProps {
  activity: Pick<ActivityDetail, 'id' | 'title' | 'address' | 'lat' | 'lng'>;
}

const MAP_RADIUS_KM = 0.4;

export function LocationSection({ activity }: LocationSectionProps) {
  const { id, title, address, lat, lng } = activity;
  const { MapView } = useServices();
  const openDirections = useOpenDirections();

  return (
    <Section
      title="Where it is"
      action={{
        label: 'Directions',
        icon: 'directions',
        onPress: () => openDirections(activity),
      }}
    >
      <MapView
        key={`${lat},${lng}`}
        accessibilityLabel="Map of the venue"
        initialRegion={getRegionForRadius(activity, MAP_RADIUS_KM)}
        interactive={false}
        markers={[{ key: id, lat, lng, accessibilityLabel: title, children: <MapPin /> }]}
        style={styles.map}
      />
      <Text selectable variant="label" color="textSecondary">
        {address}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.photo },
});
