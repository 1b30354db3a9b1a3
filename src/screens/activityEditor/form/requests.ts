import { getISODay, parseISO } from 'date-fns';

import type { ActivityChanges, SessionSchedule } from '../../../api';
import { isPregnancyOnly } from '../../../utils/ages';
import { parseAgeMonths } from './ageText';
import { parsePrice } from './priceText';
import type { ActivityValues } from './values';

/** `values` must be valid. */
export function buildActivityChanges(values: ActivityValues): Required<ActivityChanges> {
  const hasAges = !isPregnancyOnly(values);

  return {
    title: values.title,
    description: values.description,
    category: values.category,
    participants: values.participants,
    // The bounds in months are exact; null in both units clears a bound.
    ageMin: null,
    ageMax: null,
    ageMinMonths: hasAges ? parseAgeMonths(values.ageMin, values.ageMinUnit, 'min') : null,
    ageMaxMonths: hasAges ? parseAgeMonths(values.ageMax, values.ageMaxUnit, 'max') : null,
    priceCents: getPriceCents(values),
    currency: values.currency,
    ticketCovers: values.ticketCovers,
    ticketUnit: values.ticketUnit,
    setting: values.setting,
    amenities: values.amenities,
    lat: values.position?.lat ?? null,
    lng: values.position?.lng ?? null,
    address: values.address,
    timeZone: values.timeZone,
    photoUrls: values.photoUrls,
    openingHours: values.scheduleKind === 'dropIn' ? values.openingHours : [],
  };
}

function getPriceCents({ price, currency }: ActivityValues): number {
  const { priceCents } = parsePrice(price, currency);
  if (priceCents === undefined) {
    throw new Error(`price="${price}" is not valid in currency=${currency}`);
  }
  return priceCents;
}

export function buildSchedule(values: ActivityValues): SessionSchedule {
  const { startTime, endTime, singleDate, weekdays, firstDate, lastDate } = values;
  const skippedDates = values.skippedDates.filter(
    (date) => firstDate <= date && date <= lastDate && weekdays.includes(getISODay(parseISO(date))),
  );

  return values.repeatsWeekly
    ? { startTime, endTime, weekdays, firstDate, lastDate, skippedDates }
    : { startTime, endTime, firstDate: singleDate, lastDate: singleDate };
}
