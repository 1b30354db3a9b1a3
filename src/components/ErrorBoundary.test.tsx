import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const error = new Error('Render failed');
const onError = jest.fn();
const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

async function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation();
  getContent.mockImplementation(() => {
    throw error;
  });
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
}

test('a rendering error is reported', async () => {
  await renderFailingContent();

  expect(onError.mock.calls).toEqual([[error]]);
});

test('the recovery screen mounts the children again', async () => {
  await renderFailingContent();
  getContent.mockImplementation(() => 'Home');

  await userEvent.press(screen.getByRole('button', { name: 'Back to Puddlehop' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
