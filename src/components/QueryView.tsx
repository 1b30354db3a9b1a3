import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { refreshNetworkState } from '../services/connectivity';
import { stateImages } from '../theme';
import { getErrorMessage, isNotFoundError } from '../utils/errorMessages';
import { preventBreaksInTimes } from '../utils/text';
import { formatUpdateTime } from '../utils/updateTime';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

/** The part of a plain or infinite query result that decides which state to show. */
export interface QueryState<Data = unknown> extends Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'dataUpdatedAt' | 'error' | 'isRefetchError'
> {
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton: ReactNode;
  compact?: boolean;
  /** Defaults to a refetch of `query`. */
  onRetry?: () => void;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  /** Shown for a 404, even over cached data. */
  notFoundState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data, and the loading, offline or error state until then. */
export function QueryView<Data>({
  query,
  notFoundState,
  children,
  ...fallbackProps
}: QueryViewProps<Data>) {
  if (notFoundState && isNotFoundError(query.error)) {
    return notFoundState;
  }
  return query.data === undefined ? (
    <QueryFallback query={query} {...fallbackProps} />
  ) : (
    children(query.data)
  );
}

/** The state of a query that has no data. */
export function QueryFallback({ query, skeleton, compact, onRetry }: QueryFallbackProps) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        image={stateImages.offline}
        title="You’re offline"
        message="This will load as soon as you’re connected again."
        compact={compact}
      >
        <Button label="Retry" icon="refresh" variant="secondary" onPress={refreshNetworkState} />
      </EmptyState>
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={onRetry ?? query.refetch} compact={compact} />
  ) : (
    skeleton
  );
}

/** Goes above cached data; says when the phone is offline or the last refresh failed. */
export function StaleDataNotice({
  query,
  offlineMessage,
}: {
  query: QueryState;
  offlineMessage?: string;
}) {
  const isOnline = useIsOnline();

  if (query.data === undefined) {
    return null;
  }
  const updateTime = preventBreaksInTimes(formatUpdateTime(query.dataUpdatedAt));
  if (isOnline && query.isRefetchError) {
    return (
      <Notice
        tone="warning"
        title="Couldn’t refresh"
        message={`${getErrorMessage(query.error)} ${updateTime}`}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return (
    <OfflineNotice message={offlineMessage ? `${offlineMessage} ${updateTime}` : updateTime} />
  );
}
