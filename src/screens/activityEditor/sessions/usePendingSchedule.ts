import type { ManagedActivity } from '../../../api';
import { useSchedulePreview } from '../../../hooks/useSessionEditing';
import { buildSchedule } from '../form/requests';
import { getEndTimeError } from '../form/sessionRules';
import { getDateRangeError } from '../form/validation';
import { type ActivityValues, hasPendingSchedule } from '../form/values';

/** The server's preview of the sessions that `values` would add, and the dates left out of it. */
export function usePendingSchedule(values: ActivityValues, activity: ManagedActivity | undefined) {
  const schedule = buildSchedule(values);
  const isValid = !getEndTimeError(values) && !getDateRangeError(schedule);
  const canPreview = hasPendingSchedule(values) && isValid && Boolean(activity?.timeZone);
  const previewQuery = useSchedulePreview(canPreview ? activity?.id : undefined, schedule);

  return {
    isValid,
    previewQuery,
    preview: canPreview ? previewQuery.data : undefined,
    skippedDates: schedule.skippedDates ?? [],
  };
}
