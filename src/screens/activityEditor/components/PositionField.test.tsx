import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { FakeMapView } from '../../../../dev/fakes/FakeMapView';
import { buildUser } from '../../../testing/accountBuilders';
import { buildManagedActivity } from '../../../testing/listingBuilders';
import { getRequests, matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ActivityEditorScreen } from '../ActivityEditorScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'request-1' }));

test('a tap on the map moves the saved position', async () => {
  const entrance = { lat: 41.9251, lng: -87.6489 };
  mockApi.onGet(matchPath('/me/activities/activity-1')).reply(200, buildManagedActivity());
  mockApi.onPatch(matchPath('/activities/activity-1')).reply(200, buildManagedActivity(entrance));
  const params = { activityId: 'activity-1', step: 'where' };
  await renderScreen(ActivityEditorScreen, { user: buildUser(), params });
  await screen.findByLabelText('Map for placing the pin');

  await fireEventAsync(screen.UNSAFE_getByType(FakeMapView), 'press', entrance);
  await userEvent.press(screen.getByRole('button', { name: 'Save draft' }));

  await screen.findByText('Draft saved');
  expect(JSON.parse(getRequests('/activities/activity-1').at(-1).data)).toMatchObject(entrance);
});
