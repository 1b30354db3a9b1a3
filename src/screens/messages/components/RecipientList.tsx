import type { ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryView';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { ListSkeleton } from '../../../components/Skeleton';
import { type Recipient, useRecipients } from '../useRecipients';

interface RecipientListProps {
  emptyState: ReactNode;
  disabled?: boolean;
  onChoose: (userId: string) => void;
}

interface RecipientGroupProps extends Omit<RecipientListProps, 'emptyState'> {
  title: string;
  recipients: Recipient[];
}

export function RecipientList({ emptyState, ...groupProps }: RecipientListProps) {
  const { recentRecipients, planRecipients, conversationsQuery, plansQuery } = useRecipients();
  const unloadedQuery = [conversationsQuery, plansQuery].find(({ data }) => !data);

  if (unloadedQuery) {
    return <QueryFallback compact query={unloadedQuery} skeleton={<ListSkeleton />} />;
  }
  return (
    <>
      {recentRecipients.length + planRecipients.length === 0 && emptyState}
      <RecipientGroup title="Recent conversations" recipients={recentRecipients} {...groupProps} />
      <ShowMoreButton query={conversationsQuery} label="Show more conversations" />
      <RecipientGroup title="From your plans" recipients={planRecipients} {...groupProps} />
      <ShowMoreButton query={plansQuery} label="Show more from your plans" />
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
