export type AgeUnit = 'years' | 'months';
export type AgeBound = 'min' | 'max';

export const MAX_AGES: Record<AgeUnit, number> = { years: 17, months: 215 };

/** An age in years stands for twelve months: 0 to 3 years is 0 to 47 months. */
const MONTH_OF_YEAR: Record<AgeBound, number> = { min: 0, max: 11 };

/** Returns the bound in months, or null unless `text` is a whole number within the limit. */
export function parseAgeMonths(text: string, unit: AgeUnit, bound: AgeBound): number | null {
  const digits = text.normalize('NFKC').trim();
  const age = Number(digits);
  if (!/^\d+$/.test(digits) || age > MAX_AGES[unit]) {
    return null;
  }
  return unit === 'months' ? age : age * 12 + MONTH_OF_YEAR[bound];
}

/** The inverse of `parseAgeMonths`, in years where that is exact. */
export function formatAgeText(months: number | null, bound: AgeBound): [string, AgeUnit] {
  if (months === null) {
    return ['', 'years'];
  }
  return months % 12 === MONTH_OF_YEAR[bound]
    ? [String(Math.floor(months / 12)), 'years']
    : [String(months), 'months'];
}
