import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatAgeInMonths, formatAgeInYears } from '../filterLabels';

type AgeField = keyof typeof ageFields;

interface AgePickerProps {
  selectedAges?: Partial<Record<AgeField, number[]>>;
  onSelect: (field: AgeField, age: number) => void;
}

export const ageFields = {
  age: { optionCount: 18, formatLabel: formatAgeInYears },
  ageMonths: { optionCount: 24, formatLabel: formatAgeInMonths },
};

const UNIT_OPTIONS = [
  { value: 'age', label: 'Years' },
  { value: 'ageMonths', label: 'Months' },
] as const;

export function AgePicker({ selectedAges, onSelect }: AgePickerProps) {
  const styles = useStyles();
  const [field, setField] = useState<AgeField>('age');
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
            selected={selectedAges?.[field]?.includes(age)}
            onPress={() => onSelect(field, age)}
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
