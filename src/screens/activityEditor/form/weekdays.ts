import { format, setISODay } from 'date-fns';
import { getCalendars } from 'expo-localization';

/** `weekday` is an ISO weekday: 1 is Monday. */
export function getWeekdayName(weekday: number): string {
  return format(setISODay(new Date(), weekday), 'EEEE');
}

/** The ISO weekdays in the order of the phone's calendar. */
export function listWeekdays(): number[] {
  const startsOnSunday = getCalendars()[0].firstWeekday === 1;
  return startsOnSunday ? [7, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 7];
}
