import { z } from 'zod';

import type { Coordinate } from '../services/map/types';
import { formatDate } from './dates';
import { getDistanceKm } from './distance';

const MIN_DESTINATION_DISTANCE_KM = 100;

/** Both dates are inclusive, and are named as the API's parameters. */
export const tripDatesSchema = z.object({ fromDate: z.iso.date(), toDate: z.iso.date() });

export type TripDates = z.infer<typeof tripDatesSchema>;

/** "Jul 2", "Jul 2–9" or "Jul 30–Aug 2". */
export function formatTripDates({ fromDate, toDate }: TripDates): string {
  const firstDay = formatDate(fromDate, 'MMM d');
  if (fromDate === toDate) {
    return firstDay;
  }
  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${firstDay}–${formatDate(toDate, isOneMonth ? 'd' : 'MMM d')}`;
}

export function isDestination(location: Coordinate, origin: Coordinate): boolean {
  return getDistanceKm(origin, location) >= MIN_DESTINATION_DISTANCE_KM;
}

/** "Chicago" for "Chicago, IL". */
export function getPlaceName({ label }: { label: string }): string {
  return label.replace(/,.*/, '');
}
