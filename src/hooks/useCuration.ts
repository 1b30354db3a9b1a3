import { useQuery } from '@tanstack/react-query';

import {
  getBestOfListOptions,
  getCampaignOptions,
  getHighlightsOptions,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation, useSearchLocation } from '../contexts/SearchLocationContext';

export function useHighlights() {
  const { location, trip } = useSearchLocation();

  return useQuery(
    getHighlightsOptions({ query: { lat: location.lat, lng: location.lng, ...trip } }),
  );
}

export function useBestOfList(listId: string) {
  const { location, trip } = useOptionalSearchLocation();

  return useQuery(
    getBestOfListOptions({
      path: { list_id: listId },
      query: { lat: location?.lat, lng: location?.lng, ...trip },
    }),
  );
}

export function useCampaign(campaignId: string) {
  const { location, trip } = useOptionalSearchLocation();

  return useQuery(
    getCampaignOptions({
      path: { campaign_id: campaignId },
      query: { lat: location?.lat, lng: location?.lng, ...trip },
    }),
  );
}
