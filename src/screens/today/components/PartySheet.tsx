import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Stepper } from '../../../components/form/Stepper';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useChildren } from '../../../hooks/useChildren';
import { AgePicker, ageFields } from '../../search/components/AgePicker';
import { ChildChips } from '../../search/components/ChildChips';
import { FilterGroup } from '../../search/components/FilterGroup';
import { MAX_ADULT_COUNT, MAX_AGE_COUNT, type Party } from '../party';

interface PartySheetProps {
  party: Party;
  onSave: (party: Party) => void;
  onClose: () => void;
}

export function PartySheet({ party, onSave, onClose }: PartySheetProps) {
  const [draft, setDraft] = useState(party);

  function saveDraft() {
    onSave(draft);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Who’s coming?"
      onClose={onClose}
      footer={<Button label="Show what’s on" onPress={saveDraft} />}
    >
      <PartyChildren party={draft} onChange={setDraft} />
      <ListRow
        title="Adults"
        subtitle="Some places charge per person"
        trailing={
          <Stepper
            label="adults"
            value={draft.adultCount}
            min={1}
            max={MAX_ADULT_COUNT}
            onChange={(adultCount) => setDraft({ ...draft, adultCount })}
          />
        }
      />
    </Sheet>
  );
}

function PartyChildren({ party, onChange }: { party: Party; onChange: (party: Party) => void }) {
  const allChildren = useChildren();
  const { ages } = party;
  const [isPickerOpen, setIsPickerOpen] = useState(allChildren.length + ages.length === 0);

  return (
    <FilterGroup title="Children">
      <ChipGroup>
        <ChildChips
          childIds={party.children.map(({ id }) => id)}
          onChange={(childIds) =>
            onChange({ ...party, children: allChildren.filter(({ id }) => childIds?.includes(id)) })
          }
        />
        {ages.map(({ field, value }, ageIndex) => (
          <Chip
            key={ageIndex}
            selected
            label={ageFields[field].formatLabel(value)}
            accessibilityLabel={`Remove ${ageFields[field].formatLabel(value)}`}
            trailingIcon="close"
            onPress={() =>
              onChange({ ...party, ages: ages.filter((_, index) => index !== ageIndex) })
            }
          />
        ))}
        {!isPickerOpen && ages.length < MAX_AGE_COUNT && (
          <Chip
            label="Age"
            accessibilityLabel="Add an age"
            icon="plus"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {isPickerOpen && (
          <AgePicker
            onSelect={(field, value) => {
              setIsPickerOpen(false);
              onChange({ ...party, ages: [...ages, { field, value }] });
            }}
          />
        )}
      </ChipGroup>
    </FilterGroup>
  );
}
