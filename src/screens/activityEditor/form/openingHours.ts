import type { OpeningPeriod } from '../../../api';

export function createDefaultPeriod(weekday: number): OpeningPeriod {
  return { weekday, opensAt: '09:00', closesAt: '17:00' };
}

export function createDefaultHours(): OpeningPeriod[] {
  return [1, 2, 3, 4, 5].map(createDefaultPeriod);
}

export function replaceDayHours(
  periods: OpeningPeriod[],
  weekday: number,
  dayPeriods: OpeningPeriod[],
): OpeningPeriod[] {
  return [...periods.filter((period) => period.weekday !== weekday), ...dayPeriods];
}

/** Gives every day that is open the hours of `weekday`. */
export function copyHoursToOpenDays(periods: OpeningPeriod[], weekday: number): OpeningPeriod[] {
  const dayPeriods = periods.filter((period) => period.weekday === weekday);
  const openWeekdays = new Set(periods.map((period) => period.weekday));

  return [...openWeekdays].flatMap((openWeekday) =>
    dayPeriods.map((period) => ({ ...period, weekday: openWeekday })),
  );
}
