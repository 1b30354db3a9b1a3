import { getLocales } from 'expo-localization';

import { formatNumber } from './text';

export interface DistanceUnit {
  symbol: 'mi' | 'km';
  kilometres: number;
}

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
