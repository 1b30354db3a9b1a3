import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Photo } from './Photo';

/** Returns the native image, which requests its source once per mount. */
async function renderOffline() {
  onlineManager.setOnline(false);
  await renderWithProviders(<Photo url="https://media.test/1.jpg" label="A dinosaur" />);
  return screen.getByLabelText('A dinosaur');
}

test('a photo that failed to load is mounted again on reconnecting', async () => {
  const image = await renderOffline();
  fireEvent(image, 'error', { nativeEvent: { error: 'no connection' } });

  act(() => onlineManager.setOnline(true));

  expect(image).not.toBeOnTheScreen();
  expect(screen.getByLabelText('A dinosaur')).toBeOnTheScreen();
});

test('a photo without an error stays mounted on reconnecting', async () => {
  const image = await renderOffline();

  act(() => onlineManager.setOnline(true));

  expect(image).toBeOnTheScreen();
});
