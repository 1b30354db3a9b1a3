import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refetchQuery } from './refetchQuery';

test('a first request that is still in flight is replaced', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ['comments'];
  const queryFn = jest.fn().mockReturnValueOnce(new Promise(jest.fn())).mockResolvedValue('new');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await refetchQuery(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('new');
});
