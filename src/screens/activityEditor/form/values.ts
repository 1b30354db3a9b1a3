import { isPregnancyOnly } from '../../../utils/ages';
import { createDefaultHours } from './openingHours';
import { addDays } from 'date-fns';
import { z } from 'zod';

import type { ManagedActivity } from '../../../api';
import type { Form } from '../../../hooks/useForm';
import { allAmenities, allCategories, allParticipants } from '../../../utils/activityLabels';
import { toIsoDate } from '../../../utils/dates';
import { formatAgeText } from './ageText';
import { getDefaultCurrency } from './currencies';
import { formatPriceText } from './priceText';

const TERM_DAY_COUNT = 70;

const ageUnitSchema = z.enum(['years', 'months']);

/** Sessions that have not been added yet. */
const scheduleValuesSchema = z.object({
  startTime: z.string(),
  endTime: z.string(),
  endsNextDay: z.boolean(),
  repeatsWeekly: z.boolean(),
  singleDate: z.string(),
  weekdays: z.array(z.number()),
  firstDate: z.string(),
  lastDate: z.string(),
  skippedDates: z.array(z.string()),
  capacity: z.string(),
});

/** The shape of what was typed, valid or not. `validation.ts` adds the rules. */
export const activityValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  category: z.enum(allCategories).nullable(),
  participants: z.array(z.enum(allParticipants)),
  ageMin: z.string(),
  ageMinUnit: ageUnitSchema,
  ageMax: z.string(),
  ageMaxUnit: ageUnitSchema,
  price: z.string(),
  currency: z.string(),
  ticketCovers: z.string(),
  ticketUnit: z.enum(['child', 'person', 'family']),
  photoUrls: z.array(z.string()),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  address: z.string(),
  /** Null follows the position. */
  timeZone: z.string().nullable(),
  setting: z.enum(['indoor', 'outdoor', 'both']),
  amenities: z.array(z.enum(allAmenities)),
  scheduleKind: z.enum(['sessions', 'dropIn']),
  openingHours: z.array(
    z.object({ weekday: z.number(), opensAt: z.string(), closesAt: z.string() }),
  ),
  ...scheduleValuesSchema.shape,
});

type ScheduleValues = z.infer<typeof scheduleValuesSchema>;
export type ActivityValues = z.infer<typeof activityValuesSchema>;
export type ActivityForm = Form<ActivityValues>;
export type FieldName = keyof ActivityValues;

function createDefaultSchedule(): ScheduleValues {
  const today = new Date();

  return {
    startTime: '10:00',
    endTime: '11:00',
    endsNextDay: false,
    repeatsWeekly: true,
    singleDate: '',
    weekdays: [],
    firstDate: toIsoDate(addDays(today, 1)),
    lastDate: toIsoDate(addDays(today, TERM_DAY_COUNT)),
    skippedDates: [],
    capacity: '12',
  };
}

export function createDefaultValues(): ActivityValues {
  return {
    title: '',
    description: '',
    category: null,
    participants: [],
    ageMin: '',
    ageMinUnit: 'years',
    ageMax: '',
    ageMaxUnit: 'years',
    price: '',
    currency: getDefaultCurrency(),
    ticketCovers: '',
    ticketUnit: 'child',
    photoUrls: [],
    position: null,
    address: '',
    timeZone: null,
    setting: 'indoor',
    amenities: [],
    scheduleKind: 'sessions',
    openingHours: [],
    ...createDefaultSchedule(),
  };
}

export function createDefaultPlaceValues(): ActivityValues {
  return { ...createDefaultValues(), scheduleKind: 'dropIn', openingHours: createDefaultHours() };
}

export function convertActivityToValues(activity: ManagedActivity): ActivityValues {
  const { lat, lng, openingHours } = activity;
  const hasAges = !isPregnancyOnly(activity);
  const [ageMin, ageMinUnit] = formatAgeText(hasAges ? activity.ageMinMonths : null, 'min');
  const [ageMax, ageMaxUnit] = formatAgeText(hasAges ? activity.ageMaxMonths : null, 'max');

  return {
    ...createDefaultValues(),
    title: activity.title,
    description: activity.description,
    category: activity.category,
    participants: activity.participants,
    ageMin,
    ageMinUnit,
    ageMax,
    ageMaxUnit,
    price: formatPriceText(activity.priceCents, activity.currency),
    currency: activity.currency,
    ticketCovers: activity.ticketCovers,
    ticketUnit: activity.ticketUnit,
    photoUrls: activity.photoUrls,
    position: lat === null || lng === null ? null : { lat, lng },
    address: activity.address,
    timeZone: activity.timeZone,
    setting: activity.setting,
    amenities: activity.amenities,
    scheduleKind: openingHours.length > 0 ? 'dropIn' : 'sessions',
    openingHours: openingHours.map(({ weekday, opensAt, closesAt }) => ({
      weekday,
      opensAt: opensAt.slice(0, 5),
      closesAt: closesAt.slice(0, 5),
    })),
  };
}

/** No day is chosen by default, so that passing through the step adds no session. */
export function hasPendingSchedule(values: ActivityValues): boolean {
  const hasDays = values.repeatsWeekly ? values.weekdays.length > 0 : values.singleDate !== '';
  return values.scheduleKind === 'sessions' && hasDays;
}

/** What the server does not have yet: the edited fields, and a pending schedule as a whole. */
export function getUnsavedValues(
  values: ActivityValues,
  savedValues: ActivityValues,
): Partial<ActivityValues> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) =>
      name in scheduleValuesSchema.shape
        ? hasPendingSchedule(values)
        : JSON.stringify(value) !== JSON.stringify(savedValues[name as FieldName]),
    ),
  );
}
