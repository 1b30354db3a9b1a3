import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createProvider,
  getOwnProvider,
  type NewProvider,
  type ProviderChanges,
  type ProviderProfile,
  updateOwnProvider,
} from '../api';
import {
  getOwnProviderQueryKey,
  getProviderDashboardOptions,
} from '../api/@tanstack/react-query.gen';
import { useAppMode } from '../contexts/AppModeContext';
import type { SignInFlow } from '../contexts/SignInFlowContext';
import { ApiError } from '../services/httpClient';
import { useInvalidateListings } from './useActivityEditing';
import { useRefetchOnFocusOptions } from './useRefetchOnFocusOptions';

async function fetchOwnProvider(signal: AbortSignal): Promise<ProviderProfile | null> {
  try {
    return (await getOwnProvider({ signal, throwOnError: true })).data;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'provider_required') {
      return null;
    }
    throw error;
  }
}

const ownProviderOptions = queryOptions({
  queryKey: getOwnProviderQueryKey(),
  queryFn: ({ signal }) => fetchOwnProvider(signal),
});

/** The signed-in user's business profile. The data is null for a user who has none. */
export function useOwnProvider({ enabled = true } = {}) {
  return useQuery({ ...ownProviderOptions, enabled });
}

export function useProviderDashboard() {
  return useQuery({ ...getProviderDashboardOptions(), ...useRefetchOnFocusOptions() });
}

function useProviderMutation<Body>(send: (body: Body) => Promise<{ data: ProviderProfile }>) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: send,
    onSuccess: ({ data }) => queryClient.setQueryData(ownProviderOptions.queryKey, data),
    onSettled: useInvalidateListings(),
  });
}

export function useCreateProvider() {
  return useProviderMutation((body: NewProvider) => createProvider({ body, throwOnError: true }));
}

export function useUpdateOwnProvider() {
  return useProviderMutation((body: ProviderChanges) =>
    updateOwnProvider({ body, throwOnError: true }),
  );
}

/**
 * Returns a function that selects the mode after a sign-in: the role chosen on Welcome, or else
 * provider mode for an owner of a business who was not in the middle of a family's task.
 */
export function useSelectModeAfterSignIn(): (flow: SignInFlow) => void {
  const queryClient = useQueryClient();
  const { setMode } = useAppMode();

  return ({ role, target, activityIdToSave }) => {
    if (role) {
      setMode(role);
    } else if (!target && !activityIdToSave) {
      queryClient
        .query(ownProviderOptions)
        .then((provider) => provider && setMode('provider'))
        .catch((error: unknown) => console.warn('Cannot read the own provider', error));
    }
  };
}
