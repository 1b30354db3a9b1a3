import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useTheme } from '../../../theme';
import { formatDistance, getDistanceUnit } from '../../../utils/distance';
import { convertToWholeUnits, getMaxRadius } from '../radius';
import { FilterGroup } from './FilterGroup';

interface DistanceFilterProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function DistanceFilter({ radiusKm, onChange }: DistanceFilterProps) {
  const { colors } = useTheme();
  const unit = getDistanceUnit();
  const description = `Within ${formatDistance(radiusKm)}`;

  return (
    <FilterGroup title="Distance" detail={description}>
      <Slider
        accessibilityLabel="Search radius"
        aria-valuetext={description}
        minimumValue={1}
        maximumValue={getMaxRadius(unit)}
        step={1}
        tapToSeek
        value={convertToWholeUnits(radiusKm, unit)}
        onValueChange={(radius) => onChange(radius * unit.kilometres)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.chipBorder}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </FilterGroup>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, marginVertical: -spacing.sm },
});
