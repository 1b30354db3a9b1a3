import type { ActivityCard } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryView';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { ListSkeleton } from '../../../components/Skeleton';
import { useShareLink } from '../../../hooks/useShareLink';
import { stateImages } from '../../../theme';
import { type Recipient, useRecipients } from '../useRecipients';

interface RecipientListProps {
  activity: ActivityCard;
  disabled: boolean;
  onChoose: (userId: string) => void;
}

interface RecipientGroupProps extends Omit<RecipientListProps, 'activity'> {
  title: string;
  recipients: Recipient[];
}

export function RecipientList({ activity, ...groupProps }: RecipientListProps) {
  const { recentRecipients, planRecipients, conversationsQuery, plansQuery } = useRecipients();
  const shareLink = useShareLink();
  const unloadedQuery = [conversationsQuery, plansQuery].find(({ data }) => !data);

  if (unloadedQuery) {
    return <QueryFallback compact query={unloadedQuery} skeleton={<ListSkeleton />} />;
  }
  return (
    <>
      {recentRecipients.length + planRecipients.length === 0 && (
        <EmptyState
          compact
          image={stateImages.noMessages}
          title="No one to send to yet"
          message="People from your plans and conversations show up here. Anyone can open a link."
        />
      )}
      <RecipientGroup title="Recent conversations" recipients={recentRecipients} {...groupProps} />
      <ShowMoreButton query={conversationsQuery} label="Show more conversations" />
      <RecipientGroup title="From your plans" recipients={planRecipients} {...groupProps} />
      <ShowMoreButton query={plansQuery} label="Show more from your plans" />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label="Share a link instead"
        onPress={() =>
          shareLink({ kind: 'activities', targetId: activity.id, title: activity.title })
        }
      />
    </>
  );
}

function RecipientGroup({ title, recipients, disabled, onChoose }: RecipientGroupProps) {
  if (recipients.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {recipients.map(({ user, relation }) => (
        <ListRow
          key={user.id}
          title={user.displayName}
          subtitle={relation}
          leading={<Avatar name={user.displayName} photoUrl={user.avatarUrl} />}
          disabled={disabled}
          onPress={() => onChoose(user.id)}
        />
      ))}
    </ListGroup>
  );
}
