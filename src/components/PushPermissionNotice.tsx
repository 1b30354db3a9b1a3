import { usePushPermission, useRequestPushPermission } from '../hooks/usePushPermission';
import { Notice } from './Notice';
import { PermissionHelp } from './PermissionHelp';

/** Renders nothing while the phone allows notifications. */
export function PushPermissionNotice() {
  const permission = usePushPermission().data;
  const requestMutation = useRequestPushPermission();

  if (permission === 'denied') {
    return (
      <PermissionHelp
        icon="bell-off-outline"
        title="Notifications are off on this phone"
        message="In Settings, allow notifications for Puddlehop."
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="bell-outline"
        title="Get notified on this phone"
        message="Hear about your bookings, plans and messages."
        action={{ label: 'Turn on', onPress: () => requestMutation.mutate() }}
      />
    );
  }
  return null;
}
