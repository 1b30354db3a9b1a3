import { getLocales } from 'expo-localization';

import type { Coordinate } from '../services/map/types';
import { formatNumber } from './text';

export interface DistanceUnit {
  symbol: 'mi' | 'km';
  kilometres: number;
}

const EARTH_RADIUS_KM = 6371;
const MILE: DistanceUnit = { symbol: 'mi', kilometres: 1.609344 };
const KILOMETRE: DistanceUnit = { symbol: 'km', kilometres: 1 };
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM', 'PR'];

export function getDistanceUnit(): DistanceUnit {
  return MILE_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? MILE : KILOMETRE;
}

/** "0.8 mi", "78 mi", "1.3 km". */
export function formatDistance(distanceKm: number): string {
  const unit = getDistanceUnit();
  const distance = distanceKm / unit.kilometres;
  const roundedDistance =
    distance < 10 ? Math.max(0.1, Number(distance.toFixed(1))) : Math.round(distance);
  return `${formatNumber(roundedDistance)} ${unit.symbol}`;
}

/** The haversine distance between two saved locations. Activities' distances come from the API. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
