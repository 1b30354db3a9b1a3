import { StyleSheet, View } from 'react-native';

import type { Amenity } from '../../api';
import { allAmenities, amenityDetails } from '../../utils/activityLabels';
import { Icon } from '../Icon';

export function AmenityIcons({ amenities }: { amenities: Amenity[] }) {
  return (
    <View style={styles.row}>
      {allAmenities
        .filter((amenity) => amenities.includes(amenity))
        .map((amenity) => (
          <Icon
            key={amenity}
            name={amenityDetails[amenity].icon}
            label={amenityDetails[amenity].label}
            size={16}
            color="textMuted"
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
