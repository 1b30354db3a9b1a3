import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addChild,
  type ChildInput,
  deleteAccount,
  type ProfileChanges,
  removeChild,
  updateChild,
  updateProfile,
} from '../api';
import { getDeletionPreviewOptions, getProfileQueryKey } from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { useAuth } from '../contexts/AuthContext';

/** Every activity's `fit` depends on the children, so all queries refetch; the profile is awaited. */
function useRefetchProfile(): () => Promise<void> {
  const queryClient = useQueryClient();

  return () => {
    void queryClient.invalidateQueries();
    return queryClient.refetchQueries({ queryKey: getProfileQueryKey() }, { cancelRefetch: false });
  };
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: ProfileChanges) => updateProfile({ body, throwOnError: true }),
    onSuccess: ({ data }, changes) => {
      if ('dueDate' in changes) {
        // Every activity's `fit` depends on the due date.
        void queryClient.invalidateQueries();
      }
      queryClient.setQueryData(getProfileQueryKey(), data);
    },
  });
}

/** Adds a child, or replaces the one with `childId`. */
export function useSaveChild(childId?: string) {
  return useMutation({
    mutationFn: async (body: ChildInput) => {
      await (childId
        ? updateChild({ path: { child_id: childId }, body, throwOnError: true })
        : addChild({ body, throwOnError: true }));
    },
    onSuccess: useRefetchProfile(),
  });
}

export function useRemoveChild() {
  return useMutation({
    mutationFn: (childId: string) =>
      removeChild({ path: { child_id: childId }, throwOnError: true }),
    onSuccess: useRefetchProfile(),
  });
}

/** Never cached: the user must confirm the current consequences. */
export function useDeletionPreview() {
  return useQuery({ ...getDeletionPreviewOptions(), gcTime: 0 });
}

export function useDeleteAccount() {
  const { signOut } = useAuth();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (deleteReviews: boolean) =>
      deleteAccount({ query: { deleteReviews }, throwOnError: true }),
    onSuccess: async () => {
      await signOut();
      showToast('Your account has been deleted.');
    },
  });
}
