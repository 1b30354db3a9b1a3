import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import type { QueryState } from '../../../components/QueryView';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../utils/errorMessages';

interface MapNoticeProps {
  query: QueryState;
}

/** Says why the map may be missing markers. */
export function MapNotice({ query }: MapNoticeProps) {
  const isOnline = useIsOnline();

  return isOnline && query.error ? (
    <Notice
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  ) : (
    <OfflineNotice message="The map will update when you’re connected again." />
  );
}
