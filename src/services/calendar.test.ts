import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarEvent } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = {
  title: 'Clay Club',
  startDate: new Date('2027-01-12T16:00:00Z'),
  endDate: new Date('2027-01-12T17:00:00Z'),
  timeZone: 'America/Chicago',
  location: '1 Main St',
  notes: '2 tickets',
};

afterEach(() => jest.restoreAllMocks());

test("the system's editor opens with the event", async () => {
  await addCalendarEvent(event);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
});

test.each([
  ['ios', '16.4', 1],
  ['ios', '17.0', 0],
  ['android', 34, 0],
] as const)('on %s %s the permission is requested %i times', async (os, version, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await addCalendarEvent(event);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
