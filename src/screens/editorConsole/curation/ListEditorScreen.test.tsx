import { fireEvent, screen } from '@testing-library/react-native';

import type { EditorListDetail } from '../../../api';
import { buildUser } from '../../../testing/accountBuilders';
import { buildActivityCard } from '../../../testing/builders';
import { matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ListEditorScreen } from './ListEditorScreen';

const LIST_PATH = matchPath('/editor/lists/list-1');
const user = buildUser({ role: 'editor' });

async function renderSavedList(overrides: Partial<EditorListDetail> = {}) {
  const list: EditorListDetail = {
    id: 'list-1',
    title: 'Top ten',
    description: '',
    state: 'live',
    regionLat: 41.9,
    regionLng: -87.6,
    regionLabel: 'Chicago, IL',
    radiusKm: 40,
    startsOn: null,
    endsOn: null,
    coverUrl: null,
    activityIds: ['zoo', 'unpublished', 'pool'],
    activities: [
      buildActivityCard({ id: 'zoo', title: 'Zoo' }),
      buildActivityCard({ id: 'pool', title: 'Pool' }),
    ],
    ...overrides,
  };
  mockApi.onGet(LIST_PATH).reply(200, list);
  const result = await renderScreen(ListEditorScreen, { user, params: { listId: list.id } });
  await screen.findByDisplayValue('Top ten');
  return result;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function saveAndGetActivityIds(): Promise<string[]> {
  mockApi.onPut(LIST_PATH).reply(200, {});
  pressButton('Save list');
  await screen.findByText('List saved');
  return JSON.parse(mockApi.history.put[0]?.data).activityIds;
}

test('an empty list names each missing field', async () => {
  await renderScreen(ListEditorScreen, { user });

  pressButton('Save list');

  expect(await screen.findByText('Add a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a ZIP code or city.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one activity.')).toBeOnTheScreen();
});

test('saving keeps an unpublished activity at its index', async () => {
  await renderSavedList();

  expect(await saveAndGetActivityIds()).toEqual(['zoo', 'unpublished', 'pool']);
});

test('a moved activity is saved at its new index', async () => {
  await renderSavedList();

  pressButton('Move Zoo');
  pressButton('Move down');

  expect(await saveAndGetActivityIds()).toEqual(['unpublished', 'zoo', 'pool']);
});

test('a removed activity is not saved', async () => {
  await renderSavedList();

  pressButton('Remove Zoo');

  expect(await saveAndGetActivityIds()).toEqual(['unpublished', 'pool']);
});

test('a window that ends before it starts is refused', async () => {
  await renderSavedList({ startsOn: '2027-06-02', endsOn: '2027-06-01' });

  pressButton('Save list');

  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps the values', async () => {
  mockApi.onPut(LIST_PATH).reply(422, { code: 'unknown_activity', message: '', fields: null });
  await renderSavedList();
  fireEvent.changeText(screen.getByDisplayValue('Top ten'), 'Top five');

  pressButton('Save list');

  expect(await screen.findByText(/no longer published/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Top five')).toBeOnTheScreen();
});

test('a list that another editor deleted says so', async () => {
  mockApi.onGet(LIST_PATH).reply(404, { code: 'not_found', message: '', fields: null });

  await renderScreen(ListEditorScreen, { user, params: { listId: 'list-1' } });

  expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
});
