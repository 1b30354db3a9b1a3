import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Sheet } from './Sheet';

test('a closed sheet renders nothing', async () => {
  await renderWithProviders(<Sheet visible={false} title="Filters" onClose={jest.fn()} />);

  expect(screen.queryByText('Filters')).toBeNull();
});

test('the Android back button closes the sheet and keeps the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderWithProviders(<Sheet visible title="Filters" onClose={onClose} />);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
