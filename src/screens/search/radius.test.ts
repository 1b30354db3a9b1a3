import type { DistanceUnit } from '../../utils/distance';
import { getMaxRadius, listRadiusOptionsKm } from './radius';

const MILE: DistanceUnit = { symbol: 'mi', kilometres: 1.609344 };
const KILOMETRE: DistanceUnit = { symbol: 'km', kilometres: 1 };

test('the largest radius in miles stays within 100 km', () => {
  expect(getMaxRadius(MILE)).toBe(62);
});

test('the radius options end at the largest radius', () => {
  expect(listRadiusOptionsKm(KILOMETRE)).toEqual([5, 10, 25, 50, 100]);
});
