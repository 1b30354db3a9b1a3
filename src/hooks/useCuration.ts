import { useQuery } from '@tanstack/react-query';

import {
  getBestOfListOptions,
  getCampaignOptions,
  getHighlightsOptions,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation, useSearchLocation } from '../contexts/SearchLocationContext';

export function useHighlights() {
  const { lat, lng } = useSearchLocation().location;

  return useQuery(getHighlightsOptions({ query: { lat, lng } }));
}

export function useBestOfList(listId: string) {
  const { location } = useOptionalSearchLocation();

  return useQuery(
    getBestOfListOptions({
      path: { list_id: listId },
      query: { lat: location?.lat, lng: location?.lng },
    }),
  );
}

export function useCampaign(campaignId: string) {
  const { location } = useOptionalSearchLocation();

  return useQuery(
    getCampaignOptions({
      path: { campaign_id: campaignId },
      query: { lat: location?.lat, lng: location?.lng },
    }),
  );
}
