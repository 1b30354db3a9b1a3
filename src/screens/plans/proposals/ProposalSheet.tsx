import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns';

import type { PlanDetail, PlanItemDetail } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useActivity } from '../../../hooks/useActivity';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { formatCount } from '../../../utils/text';
import { findDefaultSession } from '../../booking/sessionDays';
import { describeProposal, findMembers, getProposalTitle } from '../describePlan';
import { useSessionsOnDate } from './useSessionsOnDate';

interface ProposalSheetProps {
  plan: PlanDetail;
  item: PlanItemDetail;
  onRemove: () => void;
  onClose: () => void;
}

interface ActivityActionsProps {
  item: PlanItemDetail;
  planDate: string | null;
  onNavigate: () => void;
}

export function ProposalSheet({ plan, item, onRemove, onClose }: ProposalSheetProps) {
  const isOnline = useIsOnline();
  const author = plan.members.find(({ id }) => id === item.authorId);
  const voters = findMembers(plan.members, item.votes);

  return (
    <Sheet
      visible
      title="Idea"
      onClose={onClose}
      footer={
        item.activity && <ActivityActions item={item} planDate={plan.date} onNavigate={onClose} />
      }
    >
      <ActivityRow
        large
        title={getProposalTitle(item)}
        photoUrl={item.activity?.photoUrl ?? null}
        subtitle={describeProposal(item, null)}
        caption={author && `Suggested by ${author.displayName}`}
      />
      {item.comment ? <Text color="textSecondary">“{item.comment}”</Text> : null}
      <ListGroup
        plain
        title={voters.length > 0 ? formatCount(voters.length, 'vote') : 'No votes yet'}
      >
        {voters.map(({ id, displayName, avatarUrl }) => (
          <ListRow
            key={id}
            title={displayName}
            value={item.bookedMemberIds.includes(id) ? 'Booked' : undefined}
            leading={<Avatar name={displayName} photoUrl={avatarUrl} size={32} />}
          />
        ))}
        {item.canRemove && (
          <ListRow
            icon="trash-can-outline"
            title="Remove from plan"
            destructive
            disabled={!isOnline}
            onPress={onRemove}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

function ActivityActions({ item, planDate, onNavigate }: ActivityActionsProps) {
  const { activityId, session, isSessionCancelled, hasBooked } = item;
  const navigation = useNavigation();
  const openActivity = useOpenActivity();
  const activity = useActivity(activityId).data;
  const isSessionOver = isSessionCancelled || (session !== null && isPast(session.startsAt));
  const proposedSession = isSessionOver ? null : session;
  const { sessionsOnDate, isLoading } = useSessionsOnDate(
    activityId,
    proposedSession ? null : planDate,
  );
  const hasSessions = ['session', 'fullyBooked'].includes(activity?.availability.kind ?? '');
  const bookLabel = hasBooked ? 'Book more seats' : 'Book';

  function openBooking() {
    onNavigate();
    navigation.navigate('Booking', {
      activityId,
      sessionId: (proposedSession ?? findDefaultSession(sessionsOnDate))?.id,
    });
  }

  function openDetail() {
    onNavigate();
    if (item.activity) {
      openActivity(item.activity);
    }
  }

  return (
    <>
      {activity?.isBookable && hasSessions && (
        <SubmitButton
          label={isSessionOver ? 'Book another time' : bookLabel}
          offlineMessage="You’re offline. Connect to book."
          loading={isLoading}
          onPress={openBooking}
        />
      )}
      <Button label="View activity" variant="secondary" onPress={openDetail} />
    </>
  );
}
