import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { PickerField } from '../../../components/form/PickerField';
import { QueryNotice } from '../../../components/QueryNotice';
import { Sheet } from '../../../components/Sheet';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { useActivitySessions } from '../../../hooks/useActivity';
import { getPagedItems } from '../../../utils/paging';
import { joinDetails } from '../../../utils/text';
import { formatVenueDateTime } from '../../../utils/venueTime';

interface SessionChoicesProps {
  activityId: string;
  value: string | null;
  /** The server refused `value`, which has started or been cancelled. */
  hasError: boolean;
  onChange: (sessionId: string | null) => void;
}

/** Renders nothing for an activity without sessions. */
export function SessionChoices({ activityId, value, hasError, onChange }: SessionChoicesProps) {
  const sessionsQuery = useActivitySessions(activityId);
  const [isOpen, setIsOpen] = useState(false);
  const sessions = getPagedItems(sessionsQuery.data);
  const selectedSession = sessions.find(({ id }) => id === value);
  const selectedText = selectedSession
    ? formatVenueDateTime(selectedSession.startsAt)
    : 'No longer available';

  function selectSession(sessionId: string) {
    setIsOpen(false);
    onChange(sessionId);
  }

  if (!sessionsQuery.data) {
    return <QueryNotice query={sessionsQuery} offlineMessage="Connect to choose a time." />;
  }
  if (sessions.length === 0 && value === null) {
    return null;
  }
  return (
    <>
      <PickerField
        label="Time"
        icon="clock-outline"
        placeholder="Any time"
        hint="Optional. Helps everyone book the same session."
        text={value === null ? undefined : selectedText}
        error={hasError ? 'That session is no longer available. Choose another.' : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet visible={isOpen} title="Choose a time" onClose={() => setIsOpen(false)}>
        <ChipGroup>
          {sessions.map(({ id, startsAt, seatsLeft }) => (
            <Chip
              key={id}
              label={joinDetails(formatVenueDateTime(startsAt), seatsLeft === 0 && 'Full')}
              selected={id === value}
              onPress={() => selectSession(id)}
            />
          ))}
        </ChipGroup>
        <ShowMoreButton query={sessionsQuery} label="Show later times" />
      </Sheet>
    </>
  );
}
