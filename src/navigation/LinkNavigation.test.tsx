import { act } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/createFakePush';
import { buildUser } from '../testing/accountBuilders';
import { renderScreen } from '../testing/renderScreen';
import { LinkNavigation } from './LinkNavigation';

// A private link, whatever kinds the table has.
jest.mock('./links', () => ({
  resolveLink: () => ({ target: { name: 'RecentlyViewed' }, requiresSignIn: true }),
}));

test.each([
  ['a guest', undefined, 'Welcome'],
  ['a user', buildUser(), 'RecentlyViewed'],
])('a private link takes %s to the right screen', async (_, user, expectedRouteName) => {
  const push = createFakePush();
  const { onNavigate } = await renderScreen(LinkNavigation, { user, services: { push } });

  await act(async () => push.tapNotification('/links/private/1'));

  expect(onNavigate.mock.calls).toEqual([[expectedRouteName, undefined]]);
});
