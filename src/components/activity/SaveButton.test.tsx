import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildUser } from '../../testing/accountBuilders';
import { buildActivityCard } from '../../testing/builders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { ActivityCard } from './ActivityCard';

const zoo = buildActivityCard({ id: 'zoo', title: 'Zoo' });
const pool = buildActivityCard({ id: 'pool', title: 'Pool' });
const onPoolRender = jest.fn();

function Cards() {
  return (
    <>
      <ActivityCard activity={zoo} />
      <Profiler id="pool" onRender={onPoolRender}>
        <ActivityCard activity={pool} />
      </Profiler>
    </>
  );
}

const onSave = () => mockApi.onPut(matchPath('/me/saved-activities/zoo'));
const pressHeart = () => userEvent.press(screen.getByRole('button', { name: 'Save Zoo' }));
const findSavedHeart = () => screen.findByRole('button', { name: 'Remove Zoo from saved' });

test('the heart fills before the server answers', async () => {
  onSave().reply(() => new Promise(() => undefined));
  await renderScreen(Cards, { user: buildUser() });

  await pressHeart();

  expect(await findSavedHeart()).toBeOnTheScreen();
});

test('saving one card does not render another', async () => {
  onSave().reply(204);
  mockApi.onGet(matchPath('/me/saved-activity-ids')).reply(200, { activityIds: ['zoo'] });
  await renderScreen(Cards, { user: buildUser() });
  onPoolRender.mockClear();

  await pressHeart();
  await findSavedHeart();

  expect(onPoolRender).not.toHaveBeenCalled();
});

test('a failed save empties the heart and says why', async () => {
  onSave().networkError();
  await renderScreen(Cards, { user: buildUser() });

  await pressHeart();

  expect(await screen.findByText(/can’t reach Puddlehop/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save Zoo' })).toBeOnTheScreen();
});

test('offline, the heart explains and sends nothing', async () => {
  onlineManager.setOnline(false);
  await renderScreen(Cards, { user: buildUser() });

  await pressHeart();

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(mockApi.history.put).toHaveLength(0);
});

test('a guest is sent to sign in', async () => {
  const { onNavigate } = await renderScreen(Cards);

  await pressHeart();

  expect(onNavigate).toHaveBeenCalledWith('Welcome', undefined);
});
