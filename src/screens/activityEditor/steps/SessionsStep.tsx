import { useState } from 'react';

import { Button } from '../../../components/Button';
import { QueryNotice } from '../../../components/QueryNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ListSkeleton } from '../../../components/Skeleton';
import { useEditableSessions } from '../../../hooks/useSessionEditing';
import { getPagedItems } from '../../../utils/paging';
import { createDefaultHours } from '../form/openingHours';
import { type ActivityValues, hasPendingSchedule } from '../form/values';
import { OpeningHoursFields } from '../sessions/OpeningHoursFields';
import { ScheduleFields } from '../sessions/ScheduleFields';
import { UpcomingSessions } from '../sessions/UpcomingSessions';
import type { EditorProps } from '../useActivityEditor';

const KIND_OPTIONS = [
  { value: 'sessions', label: 'Booked sessions' },
  { value: 'dropIn', label: 'Drop in' },
] as const;

export function SessionsStep({ editor }: EditorProps) {
  const { values, setValues } = editor.form;

  function selectKind(scheduleKind: ActivityValues['scheduleKind']) {
    const needsHours = scheduleKind === 'dropIn' && values.openingHours.length === 0;
    const openingHours = needsHours ? createDefaultHours() : values.openingHours;
    void setValues({ ...values, scheduleKind, openingHours });
  }

  if (editor.isPlace) {
    return <OpeningHoursFields form={editor.form} />;
  }
  return (
    <>
      <SegmentedControl
        label="How families come"
        options={KIND_OPTIONS}
        value={values.scheduleKind}
        onChange={selectKind}
      />
      {values.scheduleKind === 'dropIn' ? (
        <OpeningHoursFields form={editor.form} />
      ) : (
        <BookedSessions editor={editor} />
      )}
    </>
  );
}

function BookedSessions({ editor }: EditorProps) {
  const { activity, form } = editor;
  const sessionsQuery = useEditableSessions(activity?.id);
  const hasSessions = getPagedItems(sessionsQuery.data).length > 0;
  const [isAdding, setIsAdding] = useState(hasPendingSchedule(form.values));

  if (sessionsQuery.isLoading && Boolean(activity?.upcomingSessionCount)) {
    return <ListSkeleton />;
  }
  return (
    <>
      {hasSessions && !isAdding ? (
        <Button
          label="Add sessions"
          icon="plus"
          variant="tinted"
          onPress={() => setIsAdding(true)}
        />
      ) : (
        <ScheduleFields editor={editor} />
      )}
      {hasSessions && <UpcomingSessions query={sessionsQuery} />}
      {!sessionsQuery.data && Boolean(activity?.upcomingSessionCount) && (
        <QueryNotice query={sessionsQuery} offlineMessage="Connect to see your sessions." />
      )}
    </>
  );
}
