import { useIsOnline } from '../hooks/useIsOnline';
import { refreshNetworkState } from '../services/connectivity';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** What still works, or why an action is disabled. */
  message?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineNotice({
  message = 'This is what was saved on your phone. It may be out of date.',
}: OfflineNoticeProps) {
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title="You’re offline"
      message={message}
      action={{ label: 'Retry', onPress: refreshNetworkState }}
    />
  );
}
