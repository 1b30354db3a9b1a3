import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '../../components/Text';
import { useAppMode } from '../../contexts/AppModeContext';
import { buildUser } from '../../testing/accountBuilders';
import { buildProvider } from '../../testing/activityBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { RadiusRow } from './components/RadiusRow';
import { FirstLaunchScreen } from './FirstLaunchScreen';

function CurrentMode() {
  return <Text>{`mode: ${useAppMode().mode}`}</Text>;
}

function FirstLaunchWithMode() {
  return (
    <>
      <FirstLaunchScreen />
      <CurrentMode />
    </>
  );
}

test('a provider without a search location can return to provider mode', async () => {
  mockApi.onGet(matchPath('/me/provider')).reply(200, buildProvider());
  await renderScreen(FirstLaunchWithMode, { location: null, user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Back to provider view' }));

  expect(await screen.findByText('mode: provider')).toBeOnTheScreen();
});

test('a saved distance becomes the location’s radius', async () => {
  await renderScreen(RadiusRow);
  fireEvent.press(screen.getByRole('button', { name: /^Distance/ }));

  fireEvent(screen.getByLabelText('Search radius'), 'valueChange', 40);
  fireEvent.press(screen.getByRole('button', { name: 'Save distance' }));

  expect(await screen.findByRole('button', { name: 'Distance, Within 40 mi' })).toBeOnTheScreen();
});
