import { moveStartTime } from './sessionRules';
import { activitySchema } from './validation';
import { createDefaultValues } from './values';

function getErrors(overrides) {
  const { error } = activitySchema.safeParse({ ...createDefaultValues(), ...overrides });
  return Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

test('accepts an empty draft', () => {
  expect(getErrors({})).toEqual({});
});

test('rejects a minimum age above the maximum across units', () => {
  const errors = getErrors({ ageMin: '2', ageMax: '18', ageMaxUnit: 'months' });

  expect(errors).toEqual({ ageMax: 'The oldest age can’t be below the youngest.' });
});

test('accepts a minimum in months within the maximum year', () => {
  expect(getErrors({ ageMin: '18', ageMinUnit: 'months', ageMax: '1' })).toEqual({});
});

test.each(['18', '2.5', '-1', 'two'])('rejects the age %j in years', (ageMin) => {
  expect(getErrors({ ageMin })).toEqual({ ageMin: 'Enter whole years from 0 to 17.' });
});

test('ignores the hidden ages of a pregnancy class', () => {
  expect(getErrors({ participants: ['pregnancy'], ageMin: '9', ageMax: '2' })).toEqual({});
});

test('counts an emoji as one character of the title', () => {
  expect(getErrors({ title: '🦕'.repeat(120) })).toEqual({});
});

test('names the limit of a long title', () => {
  expect(getErrors({ title: 'a'.repeat(121) })).toEqual({ title: 'Keep this to 120 characters.' });
});

test('rejects an end before the start', () => {
  const errors = getErrors({ weekdays: [2], startTime: '10:00', endTime: '09:00' });

  expect(errors).toEqual({ endTime: 'The end must be after the start.' });
});

test('accepts an overnight session once confirmed', () => {
  const times = { startTime: '19:00', endTime: '08:00', endsNextDay: true };

  expect(getErrors({ weekdays: [5], ...times })).toEqual({});
});

test('rejects a last date before the first', () => {
  const errors = getErrors({ weekdays: [2], firstDate: '2027-03-02', lastDate: '2027-03-01' });

  expect(Object.keys(errors)).toEqual(['lastDate']);
});

test('rejects overlapping opening hours', () => {
  const openingHours = [
    { weekday: 3, opensAt: '09:00', closesAt: '13:00' },
    { weekday: 3, opensAt: '12:00', closesAt: '17:00' },
  ];

  const errors = getErrors({ scheduleKind: 'dropIn', openingHours });

  expect(errors).toEqual({ openingHours: 'Check the hours for Wednesday.' });
});

test('moving the start keeps the duration', () => {
  const times = moveStartTime(
    { startTime: '10:00', endTime: '10:45', endsNextDay: false },
    '14:30',
  );

  expect(times).toEqual({ startTime: '14:30', endTime: '15:15', endsNextDay: false });
});
