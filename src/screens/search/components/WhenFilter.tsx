import { useState } from 'react';

import type { RelativeDate } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { useServices } from '../../../contexts/ServicesContext';
import { formatDate, toIsoDate } from '../../../utils/dates';
import { relativeDateLabels } from '../filterLabels';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

const RELATIVE_DATES: RelativeDate[] = ['today', 'weekend'];

export function WhenFilter({ filters: { when, date }, onChange }: FilterFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FilterGroup title="When">
      <ChipGroup>
        {RELATIVE_DATES.map((option) => (
          <Chip
            key={option}
            label={relativeDateLabels[option]}
            selected={option === when}
            onPress={() =>
              onChange({ when: option === when ? undefined : option, date: undefined })
            }
          />
        ))}
        {date ? (
          <Chip
            selected
            label={formatDate(date)}
            accessibilityLabel={`Remove ${formatDate(date)}`}
            trailingIcon="close"
            onPress={() => onChange({ date: undefined })}
          />
        ) : (
          <Chip
            label="Pick a date"
            icon="calendar-blank-outline"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ChipGroup>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title="Which day?"
          minDate={toIsoDate(new Date())}
          onConfirm={(chosenDate) => {
            setIsPickerOpen(false);
            onChange({ when: undefined, date: chosenDate });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FilterGroup>
  );
}
