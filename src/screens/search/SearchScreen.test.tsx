import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ActivityCard } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildActivityCard } from '../../testing/builders';
import { LEO, MIA } from '../../testing/matchingBuilders';
import { getQueryParameters, getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { SearchScreen } from './SearchScreen';

const PIN = {
  key: 'cell-1',
  lat: 41.92,
  lng: -87.64,
  count: 1,
  isCapped: false,
  isSingleVenue: true,
  activity: { id: 'activity-1', priceCents: 1200, currency: 'USD' },
  activityIds: ['activity-1'],
};

function mockResults(items: ActivityCard[] = [buildActivityCard()]) {
  mockApi.onGet(matchPath('/activities')).reply(200, { items, nextCursor: null });
  mockApi
    .onGet(matchPath('/activities/count'))
    .reply(200, { count: items.length, isCapped: false });
  mockApi.onGet(matchPath('/activities/cards')).reply(200, { items });
  mockApi.onGet(matchPath('/activities/clusters')).reply(200, { items: [PIN] });
}

function getSentValues(parameterName: string, path = '/activities') {
  return getRequests(path).map((request) =>
    getQueryParameters(request).getAll(parameterName).join(),
  );
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('search text', () => {
  test('is sent once after typing pauses', async () => {
    mockResults();
    await renderScreen(SearchScreen);

    fireEvent.changeText(screen.getByLabelText('Search activities'), 'mus');
    fireEvent.changeText(screen.getByLabelText('Search activities'), 'museum');

    await waitFor(() => expect(getSentValues('q')).toEqual(['', 'museum']));
  });

  test('over the limit stays in the field, with a notice', async () => {
    mockResults();
    await renderScreen(SearchScreen);

    fireEvent.changeText(screen.getByLabelText('Search activities'), 'a'.repeat(201));

    expect(await screen.findByText(/first 200 characters/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a'.repeat(201))).toBeOnTheScreen();
  });
});

test('removing a chip searches without that filter', async () => {
  mockResults();
  await renderScreen(SearchScreen, { params: { filters: { category: ['music', 'arts'] } } });

  await pressButton('Remove filter: Music');

  await waitFor(() => expect(getSentValues('category')).toEqual(['music,arts', 'arts']));
});

test('Clear filters on empty results searches without filters', async () => {
  mockResults([]);
  await renderScreen(SearchScreen, { params: { filters: { when: 'today' } } });

  await pressButton('Clear filters');

  await waitFor(() => expect(getSentValues('when')).toEqual(['today', '']));
});

test('empty results with nothing to clear offer another location', async () => {
  mockResults([]);
  const { onNavigate } = await renderScreen(SearchScreen);

  await pressButton('Change location');

  expect(onNavigate).toHaveBeenCalledWith('LocationPicker', undefined);
});

test('a failed search shows an error instead of empty results', async () => {
  mockApi.onGet().networkError();

  await renderScreen(SearchScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/No activities match/)).toBeNull();
});

describe('filter sheet', () => {
  async function renderFilterSheet(filters = {}) {
    mockResults();
    await renderScreen(SearchScreen, { params: { filters, openFilters: true } });
  }

  test('counts a draft without applying it', async () => {
    await renderFilterSheet();

    await pressButton('Free');

    await waitFor(() => expect(getSentValues('maxPriceCents', '/activities/count')).toContain('0'));
    expect(getSentValues('maxPriceCents')).toEqual(['']);
  });

  test('discards the draft when closed', async () => {
    await renderFilterSheet();
    await pressButton('Free');

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: /Free/ })).toBeNull();
  });

  test('sends a baby’s age in months', async () => {
    await renderFilterSheet();
    await pressButton('Add an age');
    await userEvent.press(screen.getByRole('radio', { name: 'Months' }));

    await pressButton('7 months');
    await pressButton(/^Show /);

    await waitFor(() => expect(getSentValues('ageMonths')).toEqual(['', '7']));
  });

  test('replaces Today with a chosen date', async () => {
    await renderFilterSheet({ when: 'today' });
    await pressButton('Pick a date');
    fireEvent.changeText(screen.getByLabelText('Which day?'), '2099-07-02');

    await pressButton(/^Done$/i);
    await pressButton(/^Show /);

    await waitFor(() => expect(getSentValues('fromDate')).toEqual(['', '2099-07-02']));
    expect(getSentValues('when')).toEqual(['today', '']);
  });

  test('Clear all removes every filter', async () => {
    await renderFilterSheet({ age: [2], radiusKm: 50 });

    await pressButton('Clear all');
    await pressButton(/^Show /);

    expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull();
  });
});

test('changing a filter clears the map selection', async () => {
  mockResults();
  await renderScreen(SearchScreen, { params: { view: 'map', filters: { when: 'today' } } });
  await pressButton('Activity, $12');
  await screen.findByText('Little Dino Diggers');

  await pressButton('Remove filter: Today');

  expect(screen.queryByText('Little Dino Diggers')).toBeNull();
});

describe('children', () => {
  const params = { filters: { when: 'weekend', childId: [MIA.id, LEO.id] } };

  test('are named in the search bar', async () => {
    mockResults();

    await renderScreen(SearchScreen, { params, user: buildUser({ children: [MIA, LEO] }) });

    expect(await screen.findByText('This weekend · Mia, Leo')).toBeOnTheScreen();
  });

  test('who are no longer in the profile are not sent', async () => {
    mockResults();

    await renderScreen(SearchScreen, { params, user: buildUser({ children: [MIA] }) });

    await waitFor(() => expect(getSentValues('childId')).toEqual(['mia']));
  });
});
