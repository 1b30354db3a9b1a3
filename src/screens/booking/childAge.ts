import { differenceInCalendarMonths } from 'date-fns';

import type { ChildProfile } from '../../api';

const MAX_AGE_SHOWN_IN_MONTHS = 23;
/** Assumed when only the year of birth is known, which halves the largest error. */
const DEFAULT_BIRTH_MONTH = 7;

/** "Mia, 4", "Leo, 8 mo", or "Ada, under 1" without a birth month. */
export function formatChildLabel(child: ChildProfile, now = new Date()): string {
  const birthDate = new Date(child.birthYear, (child.birthMonth ?? DEFAULT_BIRTH_MONTH) - 1);
  const monthCount = Math.max(0, differenceInCalendarMonths(now, birthDate));
  if (child.birthMonth && monthCount <= MAX_AGE_SHOWN_IN_MONTHS) {
    return `${child.nickname}, ${monthCount} mo`;
  }
  return `${child.nickname}, ${Math.floor(monthCount / 12) || 'under 1'}`;
}
