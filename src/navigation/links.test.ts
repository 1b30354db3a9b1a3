import { resolveLink } from './links';

const ID = '3f2b8c1e-7a4d-4e9b-8c55-0d1f2a3b4c5d';

test.each([
  `https://puddlehop.example/links/activities/${ID}`,
  `puddlehop://links/activities/${ID}`,
  `exp://192.168.1.2:8081/--/links/activities/${ID}`,
  `/links/activities/${ID}`,
  `/links/activities/${ID}/?utm_source=ad&activityId=other&bad=%E0#top`,
  `/links/activities/${ID}&fbclid=1`,
  `/links/activities/${ID.toUpperCase()}).`,
])('%s opens the activity', (url) => {
  expect(resolveLink(url)).toEqual({
    target: { name: 'ActivityDetail', params: { activityId: ID } },
    requiresSignIn: false,
  });
});

test.each([
  ['lists', { name: 'BestOfList', params: { listId: ID } }],
  ['campaigns', { name: 'Campaign', params: { campaignId: ID } }],
])('a link under %s opens its screen', (kind, expectedTarget) => {
  expect(resolveLink(`/links/${kind}/${ID}`)?.target).toEqual(expectedTarget);
});

test.each([
  '/links',
  '/links/activities',
  `/links/activities/${ID.slice(0, 20)}`,
  `/links/unknown/${ID}`,
  `/links/constructor/${ID}`,
])('%s opens the unknown-link screen', (url) => {
  expect(resolveLink(url)?.target).toEqual({ name: 'UnknownLink' });
});

test.each(['puddlehop://', `puddlehop://expo-development-client/?url=/links/activities/${ID}`])(
  '%s is not an app link',
  (url) => {
    expect(resolveLink(url)).toBeNull();
  },
);
