import type { DistanceUnit } from '../../utils/distance';
import { getMaxRadius, getWiderRadius } from './radius';

const MILE: DistanceUnit = { symbol: 'mi', kilometres: 1.609344 };
const KILOMETRE: DistanceUnit = { symbol: 'km', kilometres: 1 };

test('the largest radius in miles stays within 100 km', () => {
  expect(getMaxRadius(MILE)).toBe(62);
});

test.each([
  [25, KILOMETRE, 50],
  [50, KILOMETRE, 100],
  [25, MILE, 25],
  [25 * MILE.kilometres, MILE, 50],
])('%d km in %j widens to %d', (radiusKm, unit, expected) => {
  expect(getWiderRadius(radiusKm, unit)).toBe(expected);
});

test('the largest radius does not widen', () => {
  expect(getWiderRadius(62 * MILE.kilometres, MILE)).toBeUndefined();
});
