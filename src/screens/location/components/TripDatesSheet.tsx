import { useState } from 'react';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { getPlaceName, type TripDates } from '../../../utils/trips';

interface TripDatesSheetProps {
  onClose: () => void;
}

export function TripDatesSheet({ onClose }: TripDatesSheetProps) {
  const { location, trip, setTrip } = useSearchLocation();
  const currentDate = useCurrentDate();
  const [draft, setDraft] = useState(trip);

  function saveTrip(dates: TripDates | undefined) {
    setTrip(dates);
    onClose();
  }

  function changeFromDate(fromDate: string) {
    setDraft({ fromDate, toDate: draft && draft.toDate > fromDate ? draft.toDate : fromDate });
  }

  function changeToDate(toDate: string) {
    setDraft({ fromDate: draft && draft.fromDate < toDate ? draft.fromDate : toDate, toDate });
  }

  return (
    <Sheet
      visible
      title="Trip dates"
      onClose={onClose}
      footer={<Button label="Save dates" disabled={!draft} onPress={() => saveTrip(draft)} />}
    >
      <Text color="textSecondary">
        We’ll show what’s on in {getPlaceName(location)} while you’re there.
      </Text>
      <DateField
        label="First day"
        value={draft?.fromDate ?? null}
        minDate={currentDate}
        onChange={changeFromDate}
      />
      <DateField
        label="Last day"
        value={draft?.toDate ?? null}
        minDate={draft && draft.fromDate > currentDate ? draft.fromDate : currentDate}
        onChange={changeToDate}
      />
      {trip && <Button label="Remove dates" variant="link" onPress={() => saveTrip(undefined)} />}
    </Sheet>
  );
}
