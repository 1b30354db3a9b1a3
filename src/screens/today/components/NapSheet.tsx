import { useState } from 'react';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Nap } from '../useTodayState';

interface NapSheetProps {
  nap: Nap | undefined;
  onSave: (nap: Nap | undefined) => void;
  onClose: () => void;
}

const DEFAULT_NAP: Nap = { napStart: '13:00', napEnd: '15:00' };

export function NapSheet({ nap, onSave, onClose }: NapSheetProps) {
  const [draft, setDraft] = useState(nap ?? DEFAULT_NAP);
  const isValid = draft.napStart < draft.napEnd;

  function saveNap(newNap: Nap | undefined) {
    onSave(newNap);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Nap time"
      onClose={onClose}
      footer={<Button label="Avoid this time" disabled={!isValid} onPress={() => saveNap(draft)} />}
    >
      <Text color="textSecondary">
        We’ll leave out anything that runs into it, and remember it for next time.
      </Text>
      <DateField
        mode="time"
        label="Falls asleep"
        value={draft.napStart}
        onChange={(napStart) => setDraft({ ...draft, napStart })}
      />
      <DateField
        mode="time"
        label="Wakes up"
        value={draft.napEnd}
        error={isValid ? undefined : 'Choose a time after the nap starts.'}
        onChange={(napEnd) => setDraft({ ...draft, napEnd })}
      />
      {nap && <Button label="No nap to avoid" variant="link" onPress={() => saveNap(undefined)} />}
    </Sheet>
  );
}
