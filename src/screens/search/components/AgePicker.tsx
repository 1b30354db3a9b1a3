import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatAgeInMonths, formatAgeInYears } from '../filterLabels';
import { toggleValue } from '../filters';
import type { FilterFieldProps } from './FilterGroup';

const ageFields = {
  age: { optionCount: 18, formatLabel: formatAgeInYears },
  ageMonths: { optionCount: 24, formatLabel: formatAgeInMonths },
};

const UNIT_OPTIONS = [
  { value: 'age', label: 'Years' },
  { value: 'ageMonths', label: 'Months' },
] as const;

export function AgePicker({ filters, onChange }: FilterFieldProps) {
  const styles = useStyles();
  const [field, setField] = useState<keyof typeof ageFields>('age');
  const { optionCount, formatLabel } = ageFields[field];

  return (
    <View style={styles.panel}>
      <SegmentedControl label="Age in" options={UNIT_OPTIONS} value={field} onChange={setField} />
      <ChipGroup>
        {Array.from({ length: optionCount }, (_, age) => (
          <Chip
            key={age}
            label={age === 0 ? formatLabel(age) : String(age)}
            accessibilityLabel={formatLabel(age)}
            selected={filters[field]?.includes(age)}
            onPress={() => onChange({ [field]: toggleValue(filters[field], age) })}
            style={styles.option}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: '100%',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  option: { minWidth: sizes.touchTarget },
}));
