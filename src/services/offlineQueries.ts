import type { QueryKey } from '@tanstack/react-query';

import type * as sdk from '../api/sdk.gen';

export interface OfflineQuery {
  /** A partial key, as in `invalidateQueries`. */
  queryKey: QueryKey;
  /** How many matching queries are stored, the most recently fetched first. */
  maxCount: number;
  /** Required for a paged query, and only for one. */
  maxPageCount?: number;
}

export const MAX_RECENT_ACTIVITY_COUNT = 30;
/** Appended to the key of Home's search, which is the only search that is stored. */
export const NEARBY_KEY_SUFFIX = 'nearby';

/** The partial key that matches every query of a generated operation. */
export function getOperationKey(operationId: keyof typeof sdk): QueryKey {
  return [{ _id: operationId }];
}

/** The queries that stay readable offline. Nothing else is written to storage. */
export const OFFLINE_QUERIES: OfflineQuery[] = [
  { queryKey: getOperationKey('getProfile'), maxCount: 1 },
  { queryKey: getOperationKey('getOwnProvider'), maxCount: 1 },
  { queryKey: getOperationKey('getProviderDashboard'), maxCount: 1 },
  { queryKey: getOperationKey('getEarnings'), maxCount: 3 },
  { queryKey: getOperationKey('listSavedActivityIds'), maxCount: 1 },
  { queryKey: getOperationKey('listSavedActivities'), maxCount: 1, maxPageCount: 10 },
  { queryKey: getOperationKey('getActivity'), maxCount: MAX_RECENT_ACTIVITY_COUNT },
  {
    queryKey: getOperationKey('listActivitySessions'),
    maxCount: MAX_RECENT_ACTIVITY_COUNT,
    maxPageCount: 1,
  },
  { queryKey: getOperationKey('getBookingOverview'), maxCount: 1 },
  { queryKey: getOperationKey('listBookings'), maxCount: 2, maxPageCount: 3 },
  { queryKey: getOperationKey('getBooking'), maxCount: 120 },
  { queryKey: getOperationKey('listWaitlistEntries'), maxCount: 1 },
  { queryKey: getOperationKey('listPlans'), maxCount: 2, maxPageCount: 1 },
  { queryKey: getOperationKey('getPlan'), maxCount: 5 },
  { queryKey: getOperationKey('getHighlights'), maxCount: 2 },
  {
    queryKey: [...getOperationKey('searchActivities'), NEARBY_KEY_SUFFIX],
    maxCount: 2,
    maxPageCount: 1,
  },
];
