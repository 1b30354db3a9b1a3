import type { OpeningPeriod } from '../../api';
import { formatTimeOfDay } from '../../utils/dates';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

interface WeekdayHours {
  weekdayName: string;
  /** Empty on a closed day. */
  timeRanges: string[];
}

/** One entry for each weekday, Monday first. */
export function groupHoursByWeekday(periods: OpeningPeriod[]): WeekdayHours[] {
  return WEEKDAY_NAMES.map((weekdayName, weekdayIndex) => ({
    weekdayName,
    timeRanges: periods
      .filter(({ weekday }) => weekday === weekdayIndex + 1)
      .sort((first, second) => first.opensAt.localeCompare(second.opensAt))
      .map(({ opensAt, closesAt }) => `${formatTimeOfDay(opensAt)}–${formatTimeOfDay(closesAt)}`),
  }));
}
