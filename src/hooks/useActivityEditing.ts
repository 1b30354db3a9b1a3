import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type ActivityChanges,
  createActivity,
  getNearestCity,
  type ManagedActivity,
  type NewActivity,
  publishActivity,
  updateActivity,
} from '../api';
import { getNearestCityOptions, getOwnActivityOptions } from '../api/@tanstack/react-query.gen';
import type { Coordinate } from '../services/map/types';

/** A listing appears in most queries: search, lists, the dashboard and its own detail. */
export function useInvalidateListings(): () => void {
  const queryClient = useQueryClient();

  return () => void queryClient.invalidateQueries();
}

/** Always refetches, because the editor would save a stale copy over newer changes. */
export function useEditableActivity(activityId: string | undefined) {
  return useQuery({
    ...getOwnActivityOptions({ path: { activity_id: activityId ?? '' } }),
    enabled: activityId !== undefined,
    refetchOnMount: 'always',
  });
}

export function useCreateActivity() {
  return useMutation({
    mutationFn: async (body: NewActivity) =>
      (await createActivity({ body, throwOnError: true })).data,
    onSuccess: useInvalidateListings(),
  });
}

export function useUpdateActivity() {
  return useMutation({
    mutationFn: async ({ id, changes }: { id: string; changes: ActivityChanges }) =>
      (await updateActivity({ path: { activity_id: id }, body: changes, throwOnError: true })).data,
    onSuccess: useInvalidateListings(),
  });
}

export function usePublishActivity() {
  return useMutation({
    mutationFn: async ({ id }: ManagedActivity) =>
      (await publishActivity({ path: { activity_id: id }, throwOnError: true })).data,
    onSuccess: useInvalidateListings(),
  });
}

export function useNearestCity({ lat, lng }: Coordinate) {
  return useQuery({
    ...getNearestCityOptions({ query: { lat, lng } }),
    placeholderData: keepPreviousData,
  });
}

export function useFindTimeZone() {
  return useMutation({
    mutationFn: async ({ lat, lng }: Coordinate) =>
      (await getNearestCity({ query: { lat, lng }, throwOnError: true })).data.timeZone,
  });
}
