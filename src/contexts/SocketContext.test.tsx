import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeSocketServer } from '../../dev/fakes/FakeSocketServer';
import { Button } from '../components/Button';
import { buildUser } from '../testing/accountBuilders';
import { mockApi } from '../testing/mockApi';
import { type RenderOptions, renderWithProviders } from '../testing/renderWithProviders';
import { useAuth } from './AuthContext';

function SignOutButton() {
  const { signOut } = useAuth();

  return <Button label="Sign out" onPress={() => void signOut()} />;
}

async function renderApp(options: RenderOptions) {
  const server = new FakeSocketServer();
  mockApi.onPost().reply(204);
  await renderWithProviders(<SignOutButton />, {
    services: { openSocket: server.openSocket },
    ...options,
  });
  return server;
}

test('a guest has no socket', async () => {
  const server = await renderApp({});

  expect(server.connectionCount).toBe(0);
});

test.each([
  ['in the background', (isActive: boolean) => focusManager.setFocused(isActive)],
  ['offline', (isActive: boolean) => onlineManager.setOnline(isActive)],
])('the socket is closed while %s, and reopens afterwards', async (_state, setActive) => {
  const server = await renderApp({ user: buildUser() });

  await act(async () => setActive(false));
  const hadConnection = server.hasConnection;
  await act(async () => setActive(true));

  expect([hadConnection, server.hasConnection]).toEqual([false, true]);
});

test('signing out closes the socket', async () => {
  const server = await renderApp({ user: buildUser() });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign out' }));

  expect([server.connectionCount, server.hasConnection]).toEqual([1, false]);
});
