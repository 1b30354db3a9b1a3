import { getLocales } from 'expo-localization';

import { formatDistance } from './distance';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['US', 1.3, '0.8 mi'],
  ['US', 1600, '994 mi'],
  ['GB', 8.047, '5 mi'],
  ['DE', 1.34, '1.3 km'],
  ['DE', 25.4, '25 km'],
  ['DE', 0, '0.1 km'],
])('in region %s, %f km reads %s', (regionCode, distanceKm, expected) => {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);

  expect(formatDistance(distanceKm)).toBe(expected);
});
