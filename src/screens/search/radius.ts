import type { DistanceUnit } from '../../utils/distance';

export const MAX_RADIUS_KM = 100;
const WIDENING_STEPS = [5, 10, 25, 50];

/** The largest radius that the server accepts, in whole `unit`s. */
export function getMaxRadius(unit: DistanceUnit): number {
  return Math.floor(MAX_RADIUS_KM / unit.kilometres);
}

export function convertToWholeUnits(radiusKm: number, unit: DistanceUnit): number {
  return Math.round(radiusKm / unit.kilometres);
}

/** The next round radius above `radiusKm`, in `unit`s; undefined at the maximum. */
export function getWiderRadius(radiusKm: number, unit: DistanceUnit): number | undefined {
  const radius = convertToWholeUnits(radiusKm, unit);
  return [...WIDENING_STEPS, getMaxRadius(unit)].find((step) => step > radius);
}
