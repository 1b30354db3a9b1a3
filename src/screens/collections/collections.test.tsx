import { screen } from '@testing-library/react-native';

import { buildBestOfList, buildCampaign } from '../../testing/builders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { BestOfListScreen } from './BestOfListScreen';
import { CampaignScreen } from './CampaignScreen';

describe.each([
  {
    path: '/lists/1',
    ScreenComponent: BestOfListScreen,
    params: { listId: '1' },
    body: buildBestOfList(),
  },
  {
    path: '/campaigns/1',
    ScreenComponent: CampaignScreen,
    params: { campaignId: '1' },
    body: buildCampaign(),
  },
])('$path', ({ path, ScreenComponent, params, body }) => {
  test('shows its activities before a search location is chosen', async () => {
    mockApi.onGet(matchPath(path)).reply(200, body);

    await renderScreen(ScreenComponent, { params, location: null });

    expect(await screen.findByText(body.title)).toBeOnTheScreen();
    expect(await screen.findByText('Little Dino Diggers')).toBeOnTheScreen();
  });

  test('says so when it has been removed', async () => {
    mockApi.onGet(matchPath(path)).reply(404, { code: 'not_found', message: 'no such row' });

    await renderScreen(ScreenComponent, { params });

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
