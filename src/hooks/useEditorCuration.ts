import { useMutation, useQuery } from '@tanstack/react-query';

import {
  type BestOfListInput,
  type CampaignInput,
  createBestOfList,
  createCampaign,
  listEditorCampaigns,
  listEditorLists,
  replaceBestOfList,
  replaceCampaign,
} from '../api';
import {
  getEditorCampaignOptions,
  getEditorListOptions,
  listEditorCampaignsInfiniteQueryKey,
  listEditorListsInfiniteQueryKey,
  listTrendingActivitiesOptions,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import type { MapCircle } from '../services/map/types';
import { useInvalidateListings } from './useActivityEditing';
import { usePagedQuery } from './usePagedQuery';

export function useEditorLists() {
  return usePagedQuery({
    queryKey: listEditorListsInfiniteQueryKey(),
    fetchPage: (cursor, signal) =>
      listEditorLists({ query: { cursor }, signal, throwOnError: true }),
  });
}

/** A campaign's `state` follows the date at the editor's search location. */
export function useEditorCampaigns() {
  const { location } = useOptionalSearchLocation();
  const query = { lat: location?.lat, lng: location?.lng };

  return usePagedQuery({
    queryKey: listEditorCampaignsInfiniteQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      listEditorCampaigns({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

/** Not cached after its form closes, because saving a stale copy would undo newer changes. */
export function useEditorList(listId: string) {
  return useQuery({ ...getEditorListOptions({ path: { list_id: listId } }), gcTime: 0 });
}

/** Not cached, like `useEditorList`. */
export function useEditorCampaign(campaignId: string) {
  return useQuery({
    ...getEditorCampaignOptions({ path: { campaign_id: campaignId } }),
    gcTime: 0,
  });
}

export function useTrendingActivities(area: MapCircle) {
  return useQuery(listTrendingActivitiesOptions({ query: area }));
}

export function useSaveList(listId?: string) {
  return useMutation({
    mutationFn: (body: BestOfListInput) =>
      listId
        ? replaceBestOfList({ path: { list_id: listId }, body, throwOnError: true })
        : createBestOfList({ body, throwOnError: true }),
    onSuccess: useInvalidateListings(),
  });
}

export function useSaveCampaign(campaignId?: string) {
  return useMutation({
    mutationFn: (body: CampaignInput) =>
      campaignId
        ? replaceCampaign({ path: { campaign_id: campaignId }, body, throwOnError: true })
        : createCampaign({ body, throwOnError: true }),
    onSuccess: useInvalidateListings(),
  });
}
