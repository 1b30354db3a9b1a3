import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { formatDistance } from '../../../utils/distance';
import { DistanceFilter } from '../../search/components/DistanceFilter';

/** The radius of Home and Today, and the one that a search starts with. */
export function RadiusRow() {
  const { radiusKm } = useSearchLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="map-marker-radius-outline"
        title="Distance"
        value={`Within ${formatDistance(radiusKm)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RadiusSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RadiusSheet({ onClose }: { onClose: () => void }) {
  const { radiusKm, setRadiusKm } = useSearchLocation();
  const [draft, setDraft] = useState(radiusKm);

  function saveDraft() {
    setRadiusKm(draft);
    onClose();
  }

  return (
    <Sheet
      visible
      title="How far will you go?"
      onClose={onClose}
      footer={<Button label="Save distance" onPress={saveDraft} />}
    >
      <DistanceFilter radiusKm={draft} onChange={setDraft} />
    </Sheet>
  );
}
