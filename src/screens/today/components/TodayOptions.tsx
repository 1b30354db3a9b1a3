import { useState } from 'react';

import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatTimeOfDay } from '../../../utils/dates';
import { countChildren, formatParty } from '../party';
import type { TodayState } from '../useTodayState';
import { NapSheet } from './NapSheet';
import { PartySheet } from './PartySheet';

interface TodayOptionsProps {
  state: TodayState;
}

export function TodayOptions({ state }: TodayOptionsProps) {
  const { party, setParty, nap, setNap, isRainyDay, setIsRainyDay } = state;
  const [openSheet, setOpenSheet] = useState<'party' | 'nap'>();
  const hasChildren = countChildren(party) > 0;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="human-male-child"
          title="Who’s coming"
          subtitle={hasChildren ? formatParty(party) : 'Add ages to see what suits and the total'}
          onPress={() => setOpenSheet('party')}
        />
        <ListRow
          icon="sleep"
          title="Nap time"
          subtitle={
            nap
              ? `Avoiding ${formatTimeOfDay(nap.napStart)}–${formatTimeOfDay(nap.napEnd)}`
              : 'None to avoid'
          }
          onPress={() => setOpenSheet('nap')}
        />
        <SwitchRow
          icon="weather-rainy"
          title="Rainy day"
          subtitle="Only places with a roof"
          value={isRainyDay}
          onChange={setIsRainyDay}
        />
      </ListGroup>
      {openSheet === 'party' && <PartySheet party={party} onSave={setParty} onClose={closeSheet} />}
      {openSheet === 'nap' && <NapSheet nap={nap} onSave={setNap} onClose={closeSheet} />}
    </>
  );
}
