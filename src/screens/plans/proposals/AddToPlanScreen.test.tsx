import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../testing/accountBuilders';
import { buildActivityDetail } from '../../../testing/activityBuilders';
import { getRequests, matchPath, mockApi } from '../../../testing/mockApi';
import { buildPlan, buildPlanItem } from '../../../testing/planBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { AddToPlanScreen } from './AddToPlanScreen';

async function renderWithoutPlans() {
  const activity = buildActivityDetail();
  mockApi.onGet(matchPath(`/activities/${activity.id}`)).reply(200, activity);
  mockApi.onGet(matchPath(`/activities/${activity.id}/sessions`)).reply(200, { items: [] });
  mockApi.onGet(matchPath('/plans')).reply(200, { items: [] });
  mockApi.onPost(matchPath('/plans')).reply(201, buildPlan());
  const params = { activityId: activity.id };
  const result = await renderScreen(AddToPlanScreen, { params, user: buildUser() });
  await screen.findByLabelText('Plan name');
  return result;
}

test('a new plan needs a name', async () => {
  await renderWithoutPlans();

  fireEvent.press(screen.getByRole('button', { name: 'Add idea' }));

  expect(await screen.findByText('Give your plan a name.')).toBeOnTheScreen();
});

test('retrying a failed proposal creates no second plan', async () => {
  await renderWithoutPlans();
  mockApi.onPost(matchPath('/plans/plan-1/items')).replyOnce(500);
  mockApi.onPost(matchPath('/plans/plan-1/items')).replyOnce(201, buildPlanItem());
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Play date');
  fireEvent.press(screen.getByRole('button', { name: 'Add idea' }));
  await screen.findByRole('alert');

  fireEvent.press(await screen.findByRole('button', { name: 'Add idea', disabled: false }));

  await waitFor(() => expect(getRequests('/plans/plan-1/items')).toHaveLength(2));
  expect(getRequests('/plans').filter(({ method }) => method === 'post')).toHaveLength(1);
});
