import { buildSession } from '../../testing/activityBuilders';
import { buildMember, buildPlanItem } from '../../testing/planBuilders';
import { describeBookers, describeProposal, formatPlanDate } from './describePlan';

test.each([
  ['2027-07-02', 'Friday, July 2'],
  ['2028-07-02', 'Sunday, July 2, 2028'],
  [null, 'No date yet'],
])('the plan date %s reads "%s"', (isoDate, expectedText) => {
  expect(formatPlanDate(isoDate, new Date(2027, 0, 11))).toBe(expectedText);
});

test.each([
  [['Priya Raman'], 'Priya has booked'],
  [['Nora'], 'You have booked'],
  [['Priya Raman', 'Nora'], 'You and Priya have booked'],
  [['Priya', 'Dan', 'Rose', 'Marcus'], 'Priya, Dan and 2 others have booked'],
])('the bookers %j read "%s" to Nora', (names, expectedText) => {
  const bookers = names.map((name) => buildMember({ id: name, displayName: name }));

  expect(describeBookers(bookers, 'Nora')).toBe(expectedText);
});

test.each([
  ['2020-01-18', '10:30 AM · $12'],
  ['2020-01-19', 'Sat, Jan 18\n10:30 AM · $12'],
])('in a plan dated %s, a session on 18 January reads %j', (planDate, expectedText) => {
  const item = buildPlanItem({ session: buildSession({ startsAt: '2020-01-18T10:30:00-06:00' }) });

  expect(describeProposal(item, planDate)).toBe(expectedText);
});
