import { StyleSheet, View } from 'react-native';

import type { Amenity, AmenityConfirmation, ReviewSummary } from '../../../api';
import { Icon } from '../../../components/Icon';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { amenityDetails } from '../../../utils/activityLabels';
import { formatCount } from '../../../utils/text';
import { Section } from './Section';

interface AmenitiesSectionProps {
  /** Those that the listing names. */
  amenities: Amenity[];
  summary?: ReviewSummary;
}

interface AmenityItemProps {
  amenity: Amenity;
  isListed: boolean;
  confirmation?: AmenityConfirmation;
}

export function AmenitiesSection({ amenities, summary }: AmenitiesSectionProps) {
  const confirmations = summary?.amenities ?? [];
  const familyCount = summary?.confirmingFamilyCount ?? 0;
  const foundAmenities = confirmations
    .filter(({ foundCount }) => foundCount > 0)
    .map(({ amenity }) => amenity);
  const shownAmenities = [...new Set([...amenities, ...foundAmenities])];
  const confirmedLabel = `Confirmed by ${formatCount(familyCount, 'family', 'families')}`;

  return (
    <Section
      title="Amenities"
      trailing={
        familyCount > 0 && (
          <StatusPill
            tone="success"
            icon="check-circle-outline"
            label={confirmedLabel}
            style={styles.confirmed}
          />
        )
      }
    >
      <View style={styles.grid}>
        {shownAmenities.map((amenity) => (
          <AmenityItem
            key={amenity}
            amenity={amenity}
            isListed={amenities.includes(amenity)}
            confirmation={confirmations.find((candidate) => candidate.amenity === amenity)}
          />
        ))}
        {shownAmenities.length === 0 && (
          <Text variant="label" color="textSecondary">
            None listed. Check with the venue before you go.
          </Text>
        )}
      </View>
    </Section>
  );
}

/** Shows the families' answers when any of them differs from the listing. */
function AmenityItem({ amenity, isListed, confirmation }: AmenityItemProps) {
  const { icon, label } = amenityDetails[amenity];
  const { foundCount = 0, notFoundCount = 0 } = confirmation ?? {};
  const isFullWidth = useIsNarrowForText();

  return (
    <View style={[styles.amenity, isFullWidth && styles.fullWidth]}>
      <Icon name={icon} size={22} color="textSecondary" />
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {(!isListed || notFoundCount > 0) && (
          <Text variant="caption" color="textMuted">
            {foundCount} of {foundCount + notFoundCount} found it
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmed: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  amenity: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidth: { width: '100%' },
  labels: { flex: 1 },
});
