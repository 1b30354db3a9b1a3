import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useSearchLocation } from '../contexts/SearchLocationContext';
import { buildUser } from '../testing/accountBuilders';
import { buildActivityCard } from '../testing/builders';
import { matchPath, mockApi } from '../testing/mockApi';
import { renderWithProviders } from '../testing/renderWithProviders';
import { getPagedItems } from '../utils/paging';
import { useSavedActivities, useSetActivitySaved } from './useSavedActivities';

const ORLANDO = { lat: 28.54, lng: -81.38, label: 'Orlando, FL' };

function SavedTitles() {
  const activities = getPagedItems(useSavedActivities().data);
  return activities.map(({ id, title }) => <Text key={id}>{title}</Text>);
}

function Actions() {
  const setActivitySaved = useSetActivitySaved();
  const { setLocation } = useSearchLocation();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Button label="Save" onPress={() => setActivitySaved({ activityId: 'zoo', isSaved: true })} />
      <Button label="Move" onPress={() => setLocation(ORLANDO)} />
      <Button label="Open list" onPress={() => setIsListOpen(true)} />
      {isListOpen && <SavedTitles />}
    </>
  );
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderActions() {
  const items = [buildActivityCard({ id: 'zoo', title: 'Zoo' })];
  mockApi.onPut(matchPath('/me/saved-activities/zoo')).reply(204);
  mockApi.onGet(matchPath('/me/saved-activity-ids')).reply(200, { activityIds: ['zoo'] });
  mockApi.onGet(matchPath('/me/saved-activities')).reply(200, { items, nextCursor: null });
  return renderWithProviders(<Actions />, { user: buildUser() });
}

test('a saved activity is listed offline although the list was never opened', async () => {
  const { queryClient } = await renderActions();
  await pressButton('Save');
  await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Open list');

  expect(screen.getByText('Zoo')).toBeOnTheScreen();
});

test('the list stays readable offline after the search location moves', async () => {
  await renderActions();
  await pressButton('Open list');
  await screen.findByText('Zoo');
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Move');

  expect(screen.getByText('Zoo')).toBeOnTheScreen();
});
