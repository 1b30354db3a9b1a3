import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { Button } from 'react-native';

import { buildUser } from '../testing/accountBuilders';
import { renderScreen } from '../testing/renderScreen';
import { useRequireSignIn } from './useRequireSignIn';

const target = { name: 'Provider', params: { providerId: 'provider-1' } } as const;

function ProtectedAction() {
  const requireSignIn = useRequireSignIn();

  return <Button title="Open" onPress={() => requireSignIn(target)} />;
}

test('a user goes straight to the target', async () => {
  const { onNavigate } = await renderScreen(ProtectedAction, { user: buildUser() });

  await userEvent.press(screen.getByRole('button'));

  expect(onNavigate).toHaveBeenCalledWith(target.name, target.params);
});

test('a guest goes to Welcome, and the target is stored', async () => {
  const { onNavigate } = await renderScreen(ProtectedAction);

  await userEvent.press(screen.getByRole('button'));

  expect(onNavigate).toHaveBeenCalledWith('Welcome', undefined);
  expect(JSON.parse(await AsyncStorage.getItem('signInFlow'))).toEqual({ target });
});
