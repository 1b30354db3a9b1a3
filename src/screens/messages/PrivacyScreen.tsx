import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useBlockedUsers } from '../../hooks/useBlocks';
import { stateImages } from '../../theme';
import { UnblockButton } from './components/UnblockButton';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <PagedList
        query={useBlockedUsers()}
        offlineMessage="Connect to unblock someone."
        header={
          <>
            <Notice
              icon="shield-lock-outline"
              message="Other families see your name and photo, never your email, children or exact location. No one can look you up."
            />
            <SectionHeader title="Blocked people" />
          </>
        }
        renderItem={(user) => (
          <ListGroup>
            <ListRow
              title={user.displayName}
              trailing={<UnblockButton key={user.id} user={user} />}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            compact
            image={stateImages.moderationClear}
            title="No one is blocked"
            message="You can block someone from the menu in your conversation with them."
          />
        }
      />
    </Screen>
  );
}
