import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../utils/errorMessages';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import type { QueryState } from './QueryView';

interface QueryNoticeProps {
  query: QueryState;
  offlineMessage: string;
}

/** Says why part of a screen is missing, where a full error state would hide the rest. */
export function QueryNotice({ query, offlineMessage }: QueryNoticeProps) {
  const isOnline = useIsOnline();

  return isOnline && query.error ? (
    <Notice
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  ) : (
    <OfflineNotice message={offlineMessage} />
  );
}
