import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Read again whenever the app returns to the foreground, as it does from Settings. */
export function usePushPermission() {
  const { push } = useServices();

  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: push.getPermission,
    staleTime: 0,
    networkMode: 'always',
  });
}

export function useRequestPushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
