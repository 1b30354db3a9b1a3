import { format } from 'date-fns';

import type { ChildProfile } from '../../api';

const MAX_BIRTH_YEARS_AGO = 18;

function formatMonth(month: number, pattern: string): string {
  return format(new Date(2000, month - 1), pattern);
}

/** "Born 2022" or "Born Aug 2022". */
export function formatBirthDate({ birthYear, birthMonth }: ChildProfile): string {
  return birthMonth ? `Born ${formatMonth(birthMonth, 'MMM')} ${birthYear}` : `Born ${birthYear}`;
}

export function getBirthYearOptions() {
  return Array.from({ length: MAX_BIRTH_YEARS_AGO + 1 }, (_, yearsAgo) => {
    const year = new Date().getFullYear() - yearsAgo;
    return { value: year, label: String(year) };
  });
}

export const birthMonthOptions = Array.from({ length: 12 }, (_, monthIndex) => ({
  value: monthIndex + 1,
  label: formatMonth(monthIndex + 1, 'MMMM'),
}));
