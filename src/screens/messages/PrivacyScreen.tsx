import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useBlockedUsers } from '../../hooks/useBlocks';
import { spacing, stateImages } from '../../theme';
import { UnblockButton } from './components/UnblockButton';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy and blocking">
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
          <Card padding={0} style={styles.card}>
            <ListRow
              title={user.displayName}
              leading={<Avatar name={user.displayName} photoUrl={user.avatarUrl} />}
              trailing={<UnblockButton key={user.id} user={user} />}
            />
          </Card>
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

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
