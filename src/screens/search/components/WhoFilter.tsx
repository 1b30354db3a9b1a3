import { useState } from 'react';

import type { Participant } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { allParticipants, participantLabels } from '../../../utils/activityLabels';
import { listAgeFilters } from '../activeFilters';
import { toggleValue } from '../filters';
import { AgePicker } from './AgePicker';
import { ChildChips } from './ChildChips';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

export function WhoFilter({ filters, onChange }: FilterFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ageFilters = listAgeFilters(filters);
  const ageCount = ageFilters.length + (filters.childId?.length ?? 0);

  function renderParticipantChip(participant: Participant) {
    return (
      <Chip
        key={participant}
        label={participantLabels[participant]}
        selected={filters.participants?.includes(participant)}
        onPress={() => onChange({ participants: toggleValue(filters.participants, participant) })}
      />
    );
  }

  return (
    <FilterGroup title="Who" detail={ageCount > 1 ? 'Suits every age chosen' : undefined}>
      <ChipGroup>
        <ChildChips childIds={filters.childId} onChange={(childId) => onChange({ childId })} />
        {renderParticipantChip('pregnancy')}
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
            selectedAges={filters}
            onSelect={(field, age) => {
              setIsPickerOpen(false);
              onChange({ [field]: toggleValue(filters[field], age) });
            }}
          />
        )}
        {allParticipants.filter((other) => other !== 'pregnancy').map(renderParticipantChip)}
      </ChipGroup>
    </FilterGroup>
  );
}
