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

/** The radii that a suggestion may widen to, each a round number of `unit`s. */
export function listRadiusOptionsKm(unit: DistanceUnit): number[] {
  return [...WIDENING_STEPS, getMaxRadius(unit)].map((radius) => radius * unit.kilometres);
}
