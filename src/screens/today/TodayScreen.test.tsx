import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PartyMatch } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildPartyMatch, LEO, MIA } from '../../testing/matchingBuilders';
import { getQueryParameters, getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { TodayScreen } from './TodayScreen';

function renderToday(items: PartyMatch[] = [buildPartyMatch()]) {
  mockApi.onGet(matchPath('/activities/today')).reply(200, { items, nextCursor: null });
  return renderScreen(TodayScreen, { user: buildUser({ children: [MIA, LEO] }) });
}

function getLastSentValues(parameterName: string) {
  return getQueryParameters(getRequests('/activities/today').at(-1) ?? {}).getAll(parameterName);
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('Book opens the matched session with all the children', async () => {
  const { onNavigate } = await renderToday();

  await pressButton(/^Book Little Dino Diggers/);

  expect(onNavigate).toHaveBeenCalledWith('Booking', {
    activityId: 'activity-1',
    sessionId: 'session-1',
    childIds: ['mia', 'leo'],
    qty: 2,
  });
});

test('an activity that takes no bookings has no Book button', async () => {
  await renderToday([buildPartyMatch({ isBookable: false })]);

  await screen.findByText('$24 total');

  expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
});

test('a deselected child leaves the party', async () => {
  await renderToday();

  await pressButton(/^Who’s coming/);
  await pressButton(/^Leo, /);
  await pressButton('Show what’s on');

  await waitFor(() => expect(getLastSentValues('childId')).toEqual(['mia']));
});

test('the rainy-day switch is sent to the server', async () => {
  await renderToday();

  fireEvent(await screen.findByRole('switch', { name: 'Rainy day' }), 'valueChange', true);

  await waitFor(() => expect(getLastSentValues('isRainyDay')).toEqual(['true']));
});

test('the window can extend to the rest of the day', async () => {
  await renderToday();

  await pressButton('Rest of today');

  await waitFor(() => expect(getLastSentValues('withinHours')).toEqual(['24']));
});
