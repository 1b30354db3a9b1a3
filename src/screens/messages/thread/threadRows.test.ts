import { buildMessage } from '../../../testing/messageBuilders';
import { buildThreadRows } from './threadRows';

test.each([
  ['minutes later', '2027-01-08T22:05', '2027-01-08T22:10', false],
  ['an hour later', '2027-01-08T22:05', '2027-01-08T23:05', true],
  ['just after midnight', '2027-01-08T23:59', '2027-01-09T00:01', true],
])('a message %s (%s, %s) has a separator: %p', (_case, firstTime, secondTime, expected) => {
  const messages = [
    buildMessage(1, { sentAt: firstTime }),
    buildMessage(2, { sentAt: secondTime }),
  ];

  const [newestRow] = buildThreadRows(messages, [], 'priya');

  expect(newestRow?.hasSeparator).toBe(expected);
});
