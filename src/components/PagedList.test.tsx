import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { ApiError } from '../services/httpClient';
import { renderWithProviders } from '../testing/renderWithProviders';
import { PagedList } from './PagedList';
import { Text } from './Text';

const fetchPage = jest.fn();
const serverError = new ApiError({ code: 'internal_error', status: 500 });

function buildPage(id: string, nextCursor: string | null) {
  return { data: { items: [{ id }], nextCursor } };
}

function TestList() {
  const query = usePagedQuery({ queryKey: ['items'], fetchPage });
  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      emptyState={<Text>Empty</Text>}
    />
  );
}

async function fireEndEvent(eventCount = 1) {
  const { onEndReached } = screen.UNSAFE_getByType(FlashList).props;
  await act(async () => Array.from({ length: eventCount }, onEndReached));
}

beforeEach(() => {
  fetchPage.mockReset();
  onlineManager.setOnline(true);
});

test('repeated end events send one request for the next page', async () => {
  fetchPage
    .mockResolvedValueOnce(buildPage('first', 'cursor-2'))
    .mockReturnValue(new Promise(() => {}));
  await renderWithProviders(<TestList />);
  await screen.findByText('first');

  await fireEndEvent(3);

  expect(fetchPage.mock.calls.map(([cursor]) => cursor)).toEqual([undefined, 'cursor-2']);
});

test('an end event after the last page sends no request', async () => {
  fetchPage.mockResolvedValue(buildPage('only', null));
  await renderWithProviders(<TestList />);
  await screen.findByText('only');

  await fireEndEvent();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('a failed next page keeps the items and loads on Retry', async () => {
  fetchPage
    .mockResolvedValueOnce(buildPage('first', 'cursor-2'))
    .mockRejectedValueOnce(serverError)
    .mockResolvedValueOnce(buildPage('second', null));
  await renderWithProviders(<TestList />);
  await screen.findByText('first');
  await fireEndEvent();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('a failed first page shows the error, not the empty state', async () => {
  fetchPage.mockRejectedValue(serverError);

  await renderWithProviders(<TestList />);

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.queryByText('Empty')).toBeNull();
});

test('a failed refresh keeps the items under a notice', async () => {
  fetchPage.mockResolvedValueOnce(buildPage('first', null)).mockRejectedValue(serverError);
  const { queryClient } = await renderWithProviders(<TestList />);
  await screen.findByText('first');

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('a list opened offline loads when the connection returns', async () => {
  fetchPage.mockResolvedValue(buildPage('first', null));
  onlineManager.setOnline(false);
  await renderWithProviders(<TestList />);
  await screen.findByText('You’re offline');

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(screen.getByText('first')).toBeOnTheScreen());
});
