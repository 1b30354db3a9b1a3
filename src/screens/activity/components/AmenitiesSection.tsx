import { StyleSheet, View } from 'react-native';

import type { Amenity } from '../../../api';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { amenityDetails } from '../../../utils/activityLabels';
import { Section } from './Section';

interface AmenitiesSectionProps {
  amenities: Amenity[];
}

export function AmenitiesSection({ amenities }: AmenitiesSectionProps) {
  return (
    <Section title="Amenities">
      <View style={styles.grid}>
        {amenities.map((amenity) => (
          <View key={amenity} style={styles.amenity}>
            <Icon name={amenityDetails[amenity].icon} size={22} color="textSecondary" />
            <Text variant="label" style={styles.label}>
              {amenityDetails[amenity].label}
            </Text>
          </View>
        ))}
        {amenities.length === 0 && (
          <Text variant="label" color="textSecondary">
            None listed. Check with the venue before you go.
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  amenity: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
