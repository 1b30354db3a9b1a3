import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radii, sizes } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount, formatList } from '../../../utils/text';
import { describeFieldErrors } from '../form/serverErrors';
import { type ActivityValues, hasPendingSchedule } from '../form/values';
import { getWeekdayName, listWeekdays } from '../form/weekdays';
import type { EditorProps } from '../useActivityEditor';
import { usePendingSchedule } from './usePendingSchedule';

const ICON = 'calendar-sync-outline';

/** Says what saving the schedule will add, or what it still needs. */
export function ScheduleSummary({ editor }: EditorProps) {
  const {
    activity,
    form: { values },
  } = editor;
  const isOnline = useIsOnline();
  const { isValid, preview, previewQuery, skippedDates } = usePendingSchedule(values, activity);

  if (!hasPendingSchedule(values)) {
    const choice = values.repeatsWeekly ? 'the days of the week' : 'a date';
    return (
      <Notice tone="neutral" icon={ICON} message={`Choose ${choice}, or add sessions later.`} />
    );
  }
  if (!values.position) {
    return (
      <Notice
        tone="warning"
        message="Sessions need a place, for its time zone."
        action={{
          label: 'Add it',
          onPress: () => editor.showField({ step: 'where', field: 'position' }),
        }}
      />
    );
  }
  if (!isValid) {
    return null;
  }
  if (!isOnline || !activity?.timeZone) {
    return (
      <Notice tone="neutral" icon={ICON} message="The dates will show once the draft is saved." />
    );
  }
  if (previewQuery.error) {
    const [fieldMessage] = Object.values(describeFieldErrors(previewQuery.error, values));
    return (
      <Notice
        tone="error"
        message={fieldMessage ?? getErrorMessage(previewQuery.error)}
        action={fieldMessage ? undefined : { label: 'Retry', onPress: previewQuery.refetch }}
      />
    );
  }
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.control} radius={radii.tile} />
      </SkeletonGroup>
    );
  }
  const firstNewDate = preview.dates.find(({ exists }) => !exists)?.date;
  if (!firstNewDate) {
    const reason =
      preview.dates.length > 0
        ? 'You already have these sessions.'
        : 'These dates give no future session.';
    return <Notice tone="warning" message={reason} />;
  }
  return (
    <>
      <Notice
        icon={ICON}
        title={`${formatCount(preview.newSessionCount, 'session')} will be added`}
        message={describeDates(values, formatDate(firstNewDate), skippedDates.length)}
      />
      {editor.isDraft && (
        <Button
          label="Add these sessions now"
          variant="link"
          compact
          disabled={editor.isBusy}
          onPress={() => editor.saveDraft('Sessions added')}
        />
      )}
    </>
  );
}

function describeDates(values: ActivityValues, firstDate: string, skippedCount: number): string {
  if (!values.repeatsWeekly) {
    return `On ${firstDate}.`;
  }
  const weekdays = listWeekdays().filter((weekday) => values.weekdays.includes(weekday));
  const skipped = skippedCount > 0 ? ` ${formatCount(skippedCount, 'date')} skipped.` : '';
  return `Every ${formatList(weekdays.map(getWeekdayName))}, starting ${firstDate}.${skipped}`;
}
