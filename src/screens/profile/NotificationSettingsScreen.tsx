import type { NotificationSettings } from '../../api';
import { SwitchRow } from '../../components/form/SwitchRow';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { PushPermissionNotice } from '../../components/PushPermissionNotice';
import { QueryView, StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../hooks/useNotificationSettings';
import { getErrorMessage } from '../../utils/errorMessages';

interface Topic {
  name: keyof NotificationSettings;
  icon: IconName;
  title: string;
  subtitle: string;
}

const topics: Topic[] = [
  {
    name: 'bookings',
    icon: 'ticket-confirmation-outline',
    title: 'Bookings',
    subtitle: 'Confirmations, changes and refunds',
  },
  { name: 'reminders', icon: 'alarm', title: 'Reminders', subtitle: 'The day before you go' },
  { name: 'messages', icon: 'message-outline', title: 'Messages', subtitle: 'When someone writes' },
  {
    name: 'plans',
    icon: 'account-group-outline',
    title: 'Plans',
    subtitle: 'Updates from friends and family',
  },
];

export function NotificationSettingsScreen() {
  const settingsQuery = useNotificationSettings();

  return (
    <Screen title="Notifications" scrollable>
      <PushPermissionNotice />
      <StaleDataNotice query={settingsQuery} offlineMessage="Connect to change these settings." />
      <QueryView query={settingsQuery} skeleton={<ListSkeleton rowCount={topics.length} />}>
        {(settings) => (
          <>
            <ListGroup title="Notify me about">
              {topics.map((topic) => (
                <TopicSwitch key={topic.name} topic={topic} isOn={settings[topic.name]} />
              ))}
            </ListGroup>
            <Text variant="caption" color="textMuted">
              We always email your receipts, whatever you choose here.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function TopicSwitch({ topic: { name, ...rowProps }, isOn }: { topic: Topic; isOn: boolean }) {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const { mutate, isPending, variables } = useUpdateNotificationSettings();

  return (
    <SwitchRow
      {...rowProps}
      value={isPending ? Boolean(variables[name]) : isOn}
      disabled={!isOnline}
      onChange={(value) =>
        mutate(
          { [name]: value },
          { onError: (error) => showToast(getErrorMessage(error), 'error') },
        )
      }
    />
  );
}
