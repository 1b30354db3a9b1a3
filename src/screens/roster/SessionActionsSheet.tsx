import { useNavigation } from '@react-navigation/native';

import type { ManagedSession } from '../../api';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatVenueDateTime } from '../../utils/venueTime';

interface SessionActionsSheetProps {
  session: ManagedSession;
  onSelect: (action: 'editor' | 'cancellation') => void;
  onClose: () => void;
}

export function SessionActionsSheet({ session, onSelect, onClose }: SessionActionsSheetProps) {
  const navigation = useNavigation();

  function openActivity() {
    onClose();
    navigation.navigate('ActivityDetail', { activityId: session.activityId });
  }

  return (
    <Sheet visible title={formatVenueDateTime(session.startsAt)} onClose={onClose}>
      {!session.isEditable && (
        <Notice message="A session can’t be changed or canceled once it has started." />
      )}
      <ListGroup plain>
        {session.isEditable && (
          <ListRow icon="pencil-outline" title="Edit session" onPress={() => onSelect('editor')} />
        )}
        <ListRow icon="eye-outline" title="View as a family" onPress={openActivity} />
        {session.isEditable && (
          <ListRow
            icon="calendar-remove-outline"
            title="Cancel session"
            destructive
            onPress={() => onSelect('cancellation')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
