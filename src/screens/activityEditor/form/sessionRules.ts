import { z } from 'zod';

import { formatNumber } from '../../../utils/text';

export const MAX_CAPACITY = 10_000;

export interface SessionTimes {
  startTime: string;
  endTime: string;
  endsNextDay: boolean;
}

export const capacitySchema = z
  .string()
  .refine(
    (text) => /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CAPACITY,
    `Enter a number of seats from 1 to ${formatNumber(MAX_CAPACITY)}.`,
  );

export function getEndTimeError({ startTime, endTime, endsNextDay }: SessionTimes): string | null {
  const isValid = endTime > startTime || (endsNextDay && endTime < startTime);
  return isValid ? null : 'The end must be after the start.';
}

const MINUTES_PER_DAY = 24 * 60;

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Sets the start and keeps the duration. Times that have no valid duration keep their end. */
export function moveStartTime(times: SessionTimes, startTime: string): SessionTimes {
  if (getEndTimeError(times)) {
    return { startTime, endTime: times.endTime, endsNextDay: times.endsNextDay };
  }
  const shift = convertToMinutes(startTime) - convertToMinutes(times.startTime);
  const endMinutes = (convertToMinutes(times.endTime) + shift + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const endTime = [Math.floor(endMinutes / 60), endMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return { startTime, endTime, endsNextDay: endTime < startTime };
}
