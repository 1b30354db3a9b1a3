import type { SuspendedUser } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useSuspendedUsers } from '../../../hooks/useEditorConsole';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { stateImages } from '../../../theme';
import { CommandButton, OFFLINE_MESSAGE } from '../components/CommandButton';
import { ConsoleCard, ConsoleCardsSkeleton } from '../components/ConsoleCard';
import { type Confirmation, useConfirmation } from '../components/useConfirmation';
import { formatElapsedTime } from '../timestamps';

function buildRestorationConfirmation({ id, displayName }: SuspendedUser): Confirmation {
  return {
    command: 'restoreUser',
    targetId: id,
    title: `Restore ${displayName}?`,
    message:
      'They can use their account again right away, and any activities that the suspension took down are listed again. Anything that was removed stays removed.',
    confirmLabel: 'Restore',
    successMessage: `${displayName} is restored`,
  };
}

export function SuspendedUsersScreen() {
  const usersQuery = useSuspendedUsers();
  const isNarrow = useIsNarrowForText();
  const { requestConfirmation, dialog } = useConfirmation();

  return (
    <Screen title="Suspended accounts">
      <PagedList
        query={usersQuery}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<ConsoleCardsSkeleton />}
        renderItem={(user) => (
          <ConsoleCard>
            <ListRow
              leading={!isNarrow && <Avatar name={user.displayName} photoUrl={user.avatarUrl} />}
              title={user.displayName}
              subtitle={`Suspended ${formatElapsedTime(user.suspendedAt)}`}
            />
            <CommandButton
              label="Restore"
              accessibilityLabel={`Restore ${user.displayName}`}
              onPress={() => requestConfirmation(buildRestorationConfirmation(user))}
            />
          </ConsoleCard>
        )}
        emptyState={
          <EmptyState
            image={stateImages.moderationClear}
            title="No one is suspended"
            message="You can suspend an account from its report in the queue."
          />
        }
      />
      {dialog}
    </Screen>
  );
}
