interface AgeRange {
  ageMinMonths: number;
  ageMaxMonths: number;
  participants: string[];
}

const OLDEST_AGE = 17;
const MAX_AGE_SHOWN_IN_MONTHS = 24;

export function isPregnancyOnly({ participants }: Pick<AgeRange, 'participants'>): boolean {
  return participants.length === 1 && participants[0] === 'pregnancy';
}

/** "2–6 years", "6–18 months", "6 months–3 years", "8+ years", "All ages" or "Pregnancy". */
export function formatAgeRange({ ageMinMonths, ageMaxMonths, participants }: AgeRange): string {
  if (isPregnancyOnly({ participants })) {
    return 'Pregnancy';
  }
  const ageMin = Math.floor(ageMinMonths / 12);
  const ageMax = Math.floor(ageMaxMonths / 12);
  const startsMidYear = ageMinMonths % 12 !== 0 && ageMinMonths < MAX_AGE_SHOWN_IN_MONTHS;
  const isWholeYears = !startsMidYear && ageMaxMonths % 12 === 11 && ageMax > 0;

  if (ageMaxMonths <= MAX_AGE_SHOWN_IN_MONTHS && !isWholeYears) {
    return formatSpan(ageMinMonths, ageMaxMonths, 'month');
  }
  if (startsMidYear) {
    return `${formatSpan(ageMinMonths, ageMinMonths, 'month')}–${ageMax} years`;
  }
  if (ageMax >= OLDEST_AGE) {
    return ageMin === 0 ? 'All ages' : `${ageMin}+ years`;
  }
  return formatSpan(ageMin, ageMax, 'year');
}

/** The form for cards: "Ages 2–6" in place of "2–6 years". */
export function formatAgeLabel(range: AgeRange): string {
  return formatAgeRange(range)
    .replace(/^(\d+) years?$/, 'Age $1')
    .replace(/^([\d–+]+) years?$/, 'Ages $1');
}

function formatSpan(min: number, max: number, unit: string): string {
  if (min === max) {
    return `${min} ${unit}${min === 1 ? '' : 's'}`;
  }
  return `${min}–${max} ${unit}s`;
}
