import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { MapPin } from '../../../components/MapPin';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { getRegionForRadius } from '../../../services/map/region';
import { radii, spacing } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { joinDetails } from '../../../utils/text';

/** Leaves a margin between the radius circle and the map's edge. */
const REGION_SCALE = 1.2;

export function CurrentLocationCard() {
  const { MapView } = useServices();
  const { location, radiusKm } = useSearchLocation();
  const { lat, lng, label, postalCode } = location;
  const isStacked = useIsNarrowForText();

  return (
    <Card padding={spacing.sm}>
      <View style={styles.mapFrame}>
        <MapView
          key={`${lat},${lng},${radiusKm}`}
          accessibilityLabel={`Map of ${label}`}
          interactive={false}
          initialRegion={getRegionForRadius(location, radiusKm * REGION_SCALE)}
          circle={{ lat, lng, radiusKm }}
          markers={[
            { key: 'center', lat, lng, accessibilityLabel: 'Search center', children: <MapPin /> },
          ]}
          style={styles.map}
        />
      </View>
      <View style={[styles.details, !isStacked && styles.row]}>
        <View style={!isStacked && styles.texts}>
          <Text weight="semibold">{label}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(postalCode, `Within ${formatDistance(radiusKm)}`)}
          </Text>
        </View>
        <StatusPill label="Current" icon="check" tone="info" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  mapFrame: { height: 148, overflow: 'hidden', borderRadius: radii.photo },
  map: { flex: 1 },
  details: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
