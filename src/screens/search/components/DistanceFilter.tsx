import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useTheme } from '../../../theme';
import { formatDistance, getDistanceUnit } from '../../../utils/distance';
import { convertToWholeUnits, getMaxRadius } from '../radius';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

interface DistanceFilterProps extends FilterFieldProps {
  defaultRadiusKm: number;
}

export function DistanceFilter({ filters, onChange, defaultRadiusKm }: DistanceFilterProps) {
  const { colors } = useTheme();
  const unit = getDistanceUnit();
  const radiusKm = filters.radiusKm ?? defaultRadiusKm;
  const description = `Within ${formatDistance(radiusKm)}`;

  function changeRadius(radius: number) {
    const isDefault = radius === convertToWholeUnits(defaultRadiusKm, unit);
    onChange({ radiusKm: isDefault ? undefined : radius * unit.kilometres });
  }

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
        onValueChange={changeRadius}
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
