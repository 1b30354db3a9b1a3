import { z } from 'zod';

import type { ChildProfile } from '../../api';
import { formatCount, formatList } from '../../utils/text';

/** The server's limits. */
export const MAX_ADULT_COUNT = 10;
export const MAX_AGE_COUNT = 20;

/** A child without a profile. `field` is the API parameter, and so the unit of `value`. */
export const childAgeSchema = z.object({ field: z.enum(['age', 'ageMonths']), value: z.number() });

export type ChildAge = z.infer<typeof childAgeSchema>;

export interface Party {
  children: ChildProfile[];
  ages: ChildAge[];
  adultCount: number;
}

export function countChildren({ children, ages }: Party): number {
  return children.length + ages.length;
}

/** "Mia, Leo and 1 adult", "2 children and 2 adults". */
export function formatParty({ children, ages, adultCount }: Party): string {
  return formatList([
    ...children.map(({ nickname }) => nickname),
    ...(ages.length > 0 ? [formatCount(ages.length, 'child', 'children')] : []),
    formatCount(adultCount, 'adult'),
  ]);
}

/** The party's children as parameters of "today" or as search filters. */
export function buildChildFilters({ children, ages }: Party) {
  const listValues = (unit: ChildAge['field']) =>
    ages.filter(({ field }) => field === unit).map(({ value }) => value);

  return {
    childId: children.map(({ id }) => id),
    age: listValues('age'),
    ageMonths: listValues('ageMonths'),
  };
}
