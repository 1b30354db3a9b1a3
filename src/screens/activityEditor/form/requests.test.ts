import { buildManagedActivity } from '../../../testing/listingBuilders';
import { buildActivityChanges, buildSchedule } from './requests';
import { convertActivityToValues, createDefaultValues } from './values';

test('sends ages in years as whole years of months', () => {
  const changes = buildActivityChanges({ ...createDefaultValues(), ageMin: '0', ageMax: '3' });

  expect(changes).toMatchObject({ ageMinMonths: 0, ageMaxMonths: 47 });
});

test('sends no ages for a pregnancy class', () => {
  const values = { ...createDefaultValues(), participants: ['pregnancy'], ageMin: '2' };

  expect(buildActivityChanges(values)).toMatchObject({ ageMinMonths: null, ageMaxMonths: null });
});

test('sends no opening hours after a switch to sessions', () => {
  const openingHours = [{ weekday: 1, opensAt: '09:00', closesAt: '17:00' }];

  const changes = buildActivityChanges({ ...createDefaultValues(), openingHours });

  expect(changes.openingHours).toEqual([]);
});

test('saving an unedited activity keeps its values', () => {
  const activity = buildManagedActivity({ ageMinMonths: 6, ageMaxMonths: 47, priceCents: 1250 });

  const { ageMin, ageMax, ...changes } = buildActivityChanges(convertActivityToValues(activity));

  expect(activity).toMatchObject(changes);
  expect([ageMin, ageMax]).toEqual([null, null]);
});

test('a single session ignores the weekly fields', () => {
  const values = { ...createDefaultValues(), weekdays: [1], skippedDates: ['2027-03-23'] };

  const schedule = buildSchedule({ ...values, repeatsWeekly: false, singleDate: '2027-03-23' });

  expect(schedule).toEqual({
    startTime: '10:00',
    endTime: '11:00',
    firstDate: '2027-03-23',
    lastDate: '2027-03-23',
  });
});
