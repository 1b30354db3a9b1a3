import { act, renderHookAsync } from '@testing-library/react-native';

import { toIsoDate } from '../utils/dates';
import {
  type SearchLocation,
  SearchLocationProvider,
  useOptionalSearchLocation,
} from './SearchLocationContext';

const chicago = { lat: 41.9, lng: -87.6, label: 'Chicago, IL' };
const orlando = { lat: 28.5, lng: -81.4, label: 'Orlando, FL' };

async function launchAndSelect(...locations: SearchLocation[]) {
  const { result } = await renderHookAsync(useOptionalSearchLocation, {
    wrapper: SearchLocationProvider,
  });
  await act(async () => locations.forEach((location) => result.current.setLocation(location)));
  return result.current;
}

test('the search location survives a restart', async () => {
  await launchAndSelect(chicago);

  const { location } = await launchAndSelect();

  expect(location).toEqual(chicago);
});

test('recent locations hold neither the current one nor duplicates', async () => {
  const { recentLocations } = await launchAndSelect(chicago, orlando, chicago, orlando);

  expect(recentLocations).toEqual([chicago]);
});

test('a position of the phone is not kept as a recent location', async () => {
  const { recentLocations } = await launchAndSelect(
    { ...chicago, isDevicePosition: true },
    orlando,
  );

  expect(recentLocations).toEqual([]);
});

test('the first location stays the home location', async () => {
  const { homeLocation } = await launchAndSelect(chicago, orlando);

  expect(homeLocation).toEqual(chicago);
});

test('a trip applies through its last day', async () => {
  const tripDates = { fromDate: '2020-01-01', toDate: toIsoDate(new Date()) };

  const { trip } = await launchAndSelect({ ...orlando, tripDates });

  expect(trip).toEqual(tripDates);
});

test('a finished trip no longer applies', async () => {
  const tripDates = { fromDate: '2020-01-01', toDate: '2020-01-08' };

  const { trip } = await launchAndSelect({ ...orlando, tripDates });

  expect(trip).toBeUndefined();
});
