import { formatUpdateTime } from './updateTime';

test.each([
  [11, 'Last updated today at 2:30 PM.'],
  [10, 'Last updated yesterday at 2:30 PM.'],
  [8, 'Last updated Jan 8 at 2:30 PM.'],
])('an update on January %i, seen on the 11th, reads "%s"', (day, expectedText) => {
  const now = new Date(2027, 0, 11, 15).getTime();

  expect(formatUpdateTime(new Date(2027, 0, day, 14, 30).getTime(), now)).toBe(expectedText);
});
