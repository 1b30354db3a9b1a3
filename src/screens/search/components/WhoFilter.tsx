import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { allParticipants, participantLabels } from '../../../utils/activityLabels';
import { listAgeFilters } from '../activeFilters';
import { toggleValue } from '../filters';
import { AgePicker } from './AgePicker';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

export function WhoFilter({ filters, onChange }: FilterFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ageFilters = listAgeFilters(filters);

  return (
    <FilterGroup title="Who" detail={ageFilters.length > 1 ? 'Suits every age chosen' : undefined}>
      <ChipGroup>
        {ageFilters.map(({ key, label, remainingFilters }) => (
          <Chip
            key={key}
            selected
            label={label}
            accessibilityLabel={`Remove ${label}`}
            trailingIcon="close"
            onPress={() => onChange(remainingFilters)}
          />
        ))}
        <Chip
          label="Age"
          accessibilityLabel={isPickerOpen ? 'Hide ages' : 'Add an age'}
          icon={isPickerOpen ? 'chevron-up' : 'plus'}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        {isPickerOpen && (
          <AgePicker
            filters={filters}
            onChange={(changes) => {
              setIsPickerOpen(false);
              onChange(changes);
            }}
          />
        )}
        {allParticipants.map((participant) => (
          <Chip
            key={participant}
            label={participantLabels[participant]}
            selected={filters.participants?.includes(participant)}
            onPress={() =>
              onChange({ participants: toggleValue(filters.participants, participant) })
            }
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}
