import { useState } from 'react';

import type { SessionSummary } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { PickerField } from '../../../components/form/PickerField';
import { Notice } from '../../../components/Notice';
import { QueryNotice } from '../../../components/QueryNotice';
import { Sheet } from '../../../components/Sheet';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { getPagedItems } from '../../../utils/paging';
import { joinDetails } from '../../../utils/text';
import { formatVenueDateTime, formatVenueTime } from '../../../utils/venueTime';
import { groupSessionsByDay, type SessionDay } from '../../booking/sessionDays';
import { formatPlanDate } from '../describePlan';
import { useSessionsOnDate } from './useSessionsOnDate';

interface SessionChoicesProps {
  activityId: string;
  /** This day's sessions are listed first. */
  planDate: string | null;
  value: string | null;
  /** The server refused `value`, which has started or been cancelled. */
  hasError: boolean;
  onChange: (sessionId: string | null) => void;
}

interface DayChoicesProps {
  day: SessionDay;
  isPlanDate: boolean;
  value: string | null;
  onSelect: (sessionId: string) => void;
}

function describeSelection(session: SessionSummary | undefined): string {
  return session ? formatVenueDateTime(session.startsAt) : 'No longer available';
}

/** Renders nothing for an activity without sessions. */
export function SessionChoices({
  activityId,
  planDate,
  value,
  hasError,
  onChange,
}: SessionChoicesProps) {
  const { sessionsQuery, sessionsOnDate, isLoading } = useSessionsOnDate(activityId, planDate);
  const [isOpen, setIsOpen] = useState(false);
  const sessions = getPagedItems(sessionsQuery.data);
  const days = groupSessionsByDay(sessions);
  const orderedDays = [
    ...days.filter(({ date }) => date === planDate),
    ...days.filter(({ date }) => date !== planDate),
  ];
  const isPlanDateEmpty =
    planDate !== null && sessionsQuery.isSuccess && !isLoading && sessionsOnDate.length === 0;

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
      {isPlanDateEmpty && (
        <Notice tone="neutral" message={`No sessions on ${formatPlanDate(planDate)}.`} />
      )}
      <PickerField
        label="Time"
        icon="clock-outline"
        placeholder="Any time"
        hint="Optional. Helps everyone book the same session."
        text={
          value === null ? undefined : describeSelection(sessions.find(({ id }) => id === value))
        }
        error={hasError ? 'That session is no longer available. Choose another.' : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet visible={isOpen} title="Choose a time" onClose={() => setIsOpen(false)}>
        {orderedDays.map((day) => (
          <DayChoices
            key={day.date}
            day={day}
            isPlanDate={day.date === planDate}
            value={value}
            onSelect={selectSession}
          />
        ))}
        <ShowMoreButton query={sessionsQuery} label="Show later times" />
      </Sheet>
    </>
  );
}

function DayChoices({ day, isPlanDate, value, onSelect }: DayChoicesProps) {
  return (
    <Field label={joinDetails(formatPlanDate(day.date), isPlanDate && 'Your plan’s day')}>
      <ChipGroup>
        {day.sessions.map(({ id, startsAt, seatsLeft }) => {
          const fullText = seatsLeft === 0 && 'Full';
          return (
            <Chip
              key={id}
              label={joinDetails(formatVenueTime(startsAt), fullText)}
              accessibilityLabel={joinDetails(formatVenueDateTime(startsAt), fullText)}
              selected={id === value}
              onPress={() => onSelect(id)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
