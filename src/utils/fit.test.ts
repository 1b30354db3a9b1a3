import type { ChildFit } from '../api';
import { buildChildFit } from '../testing/matchingBuilders';
import { describeMismatch, summarizeFit } from './fit';

const mia = buildChildFit();
const leo = buildChildFit({ nickname: 'Leo' });
const youngLeo: ChildFit = { ...leo, status: 'tooYoung', oldEnoughOn: '2028-03-01' };
const youngMia: ChildFit = { ...mia, status: 'tooYoung', oldEnoughOn: '2027-06-01' };

test.each<[string | undefined, ChildFit[]]>([
  ['Fits Mia and Leo', [mia, leo]],
  ['Fits Mia', [mia, youngLeo]],
  ['Fits 4 of your children', [mia, leo, mia, leo]],
  ['Fits Mia from Jun 2027', [youngLeo, youngMia]],
  ['Fits Leo from 2028', [{ ...youngLeo, isBirthMonthKnown: false }]],
  [undefined, [{ ...mia, status: 'tooOld' }]],
])('the fit label is %s', (expectedLabel, children) => {
  expect(summarizeFit({ children, suitsPregnancy: false })?.label).toBe(expectedLabel);
});

test('an activity for pregnancy fits an expecting user', () => {
  expect(summarizeFit({ children: [], suitsPregnancy: true })?.label).toBe('Fits your pregnancy');
});

test('a mismatch says when the child will be old enough', () => {
  expect(describeMismatch(youngLeo)).toBe('Leo will be old enough in March 2028.');
});
