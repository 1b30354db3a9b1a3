import type { OpeningPeriod } from '../../../api';
import { isPregnancyOnly } from '../../../utils/ages';
import { formatNumber } from '../../../utils/text';
import { type AgeBound, type AgeUnit, MAX_AGES, parseAgeMonths } from './ageText';
import { parsePrice } from './priceText';
import { capacitySchema, getEndTimeError } from './sessionRules';
import {
  type ActivityValues,
  activityValuesSchema,
  type FieldName,
  hasPendingSchedule,
} from './values';
import { getWeekdayName } from './weekdays';

type FieldErrors = Partial<Record<FieldName, string | null>>;

export const TEXT_LIMITS = { title: 120, description: 5000, ticketCovers: 120, address: 300 };

/** Rejects wrong values only. A draft may be incomplete, and the server says what it lacks. */
export const activitySchema = activityValuesSchema.superRefine((values, context) => {
  const errors: FieldErrors = {
    ...getLengthErrors(values),
    ...getAgeErrors(values),
    price: parsePrice(values.price, values.currency).error,
    openingHours: values.scheduleKind === 'dropIn' ? getHoursError(values.openingHours) : null,
    ...getScheduleErrors(values),
  };
  for (const [name, message] of Object.entries(errors)) {
    if (message) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
});

function getLengthErrors(values: ActivityValues): FieldErrors {
  return Object.fromEntries(
    Object.entries(TEXT_LIMITS)
      .filter(([name, limit]) => [...values[name as keyof typeof TEXT_LIMITS]].length > limit)
      .map(([name, limit]) => [name, `Keep this to ${formatNumber(limit)} characters.`]),
  );
}

function getAgeTextError(text: string, unit: AgeUnit, bound: AgeBound): string | null {
  const isValid = text.trim() === '' || parseAgeMonths(text, unit, bound) !== null;
  return isValid ? null : `Enter whole ${unit} from 0 to ${MAX_AGES[unit]}.`;
}

function getAgeErrors(values: ActivityValues): FieldErrors {
  if (isPregnancyOnly(values)) {
    return {};
  }
  const minMonths = parseAgeMonths(values.ageMin, values.ageMinUnit, 'min');
  const maxMonths = parseAgeMonths(values.ageMax, values.ageMaxUnit, 'max');
  if (minMonths !== null && maxMonths !== null && minMonths > maxMonths) {
    return { ageMax: 'The oldest age can’t be below the youngest.' };
  }
  return {
    ageMin: getAgeTextError(values.ageMin, values.ageMinUnit, 'min'),
    ageMax: getAgeTextError(values.ageMax, values.ageMaxUnit, 'max'),
  };
}

/** The problem with one of a drop-in's `periods`. */
export function getPeriodError(period: OpeningPeriod, periods: OpeningPeriod[]): string | null {
  if (period.closesAt <= period.opensAt) {
    return period.closesAt === '00:00'
      ? 'To close at midnight, choose 11:59 PM.'
      : 'Closing time must be after opening time.';
  }
  const hasOverlap = periods.some(
    (other) =>
      other !== period &&
      other.weekday === period.weekday &&
      other.opensAt <= period.opensAt &&
      period.opensAt < other.closesAt,
  );
  return hasOverlap ? 'These hours overlap the day’s other hours.' : null;
}

function getHoursError(periods: OpeningPeriod[]): string | null {
  const invalidPeriod = periods.find((period) => getPeriodError(period, periods));
  return invalidPeriod ? `Check the hours for ${getWeekdayName(invalidPeriod.weekday)}.` : null;
}

export function getDateRangeError({
  firstDate,
  lastDate,
}: Pick<ActivityValues, 'firstDate' | 'lastDate'>): string | null {
  return lastDate < firstDate ? 'The last day can’t be before the first.' : null;
}

function getScheduleErrors(values: ActivityValues): FieldErrors {
  if (!hasPendingSchedule(values)) {
    return {};
  }
  return {
    endTime: getEndTimeError(values),
    lastDate: values.repeatsWeekly ? getDateRangeError(values) : null,
    capacity: capacitySchema.safeParse(values.capacity).error?.issues[0]?.message,
  };
}
