import { useNavigation } from '@react-navigation/native';

import type { ManagedActivity } from '../../../api';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Sheet } from '../../../components/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ActivityCommand } from '../../../hooks/useOwnListings';
import { useShareLink } from '../../../hooks/useShareLink';
import type { EditorStep } from '../../activityEditor/form/steps';
import { commandDetails, listCommands } from './activityCommands';
import { getActivityTitle } from './activityTexts';

interface ActivityActionsSheetProps {
  activity: ManagedActivity;
  providerId?: string;
  onSelect: (command: ActivityCommand) => void;
  onClose: () => void;
}

export function ActivityActionsSheet({
  activity,
  providerId,
  onSelect,
  onClose,
}: ActivityActionsSheetProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const title = getActivityTitle(activity);
  const isBookable =
    !providerId && activity.status === 'published' && activity.openingHours.length === 0;

  function openEditor(step?: EditorStep) {
    onClose();
    navigation.navigate('ActivityEditor', { activityId: activity.id, providerId, step });
  }

  function openSessions() {
    onClose();
    navigation.navigate('OwnSessions', { activityId: activity.id });
  }

  function openDetail() {
    onClose();
    navigation.navigate('ActivityDetail', { activityId: activity.id });
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <OfflineNotice message="Connect to make changes." />
      <ListGroup plain>
        <ListRow icon="pencil-outline" title="Edit" onPress={() => openEditor()} />
        {isBookable && (
          <ListRow
            icon="calendar-plus"
            title="Add or change dates"
            onPress={() => openEditor('sessions')}
          />
        )}
        {isBookable && (
          <ListRow
            icon="account-multiple-outline"
            title="Sessions and bookings"
            onPress={openSessions}
          />
        )}
        <ListRow icon="eye-outline" title="View as a family" onPress={openDetail} />
        {activity.status === 'published' && (
          <ListRow
            icon="share-variant-outline"
            title="Share"
            onPress={() => shareLink({ kind: 'activities', targetId: activity.id, title })}
          />
        )}
        {listCommands(activity).map((command) => (
          <ListRow
            key={command}
            icon={commandDetails[command].icon}
            title={commandDetails[command].label}
            destructive={command === 'delete'}
            disabled={!isOnline}
            onPress={() => onSelect(command)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
