import { useState } from 'react';

import type { RelativeDate } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useServices } from '../../../contexts/ServicesContext';
import { formatDate, toIsoDate } from '../../../utils/dates';
import { formatTripDates } from '../../../utils/trips';
import { relativeDateLabels } from '../filterLabels';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

const RELATIVE_DATES: RelativeDate[] = ['today', 'weekend'];
const ANY_DAY = { when: undefined, date: undefined, trip: undefined };

export function WhenFilter({ filters, onChange }: FilterFieldProps) {
  const { when, date } = filters;
  const { trip } = useSearchLocation();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FilterGroup title="When">
      <ChipGroup>
        {trip && (
          <Chip
            label={formatTripDates(trip)}
            icon="bag-suitcase-outline"
            selected={filters.trip !== undefined}
            onPress={() => onChange({ ...ANY_DAY, trip: filters.trip ? undefined : trip })}
          />
        )}
        {RELATIVE_DATES.map((option) => (
          <Chip
            key={option}
            label={relativeDateLabels[option]}
            selected={option === when}
            onPress={() => onChange({ ...ANY_DAY, when: option === when ? undefined : option })}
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
            onChange({ ...ANY_DAY, date: chosenDate });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FilterGroup>
  );
}
