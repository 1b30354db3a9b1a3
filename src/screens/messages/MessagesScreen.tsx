import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardRowsSkeleton } from '../../components/CardRowsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { GuestState } from '../../components/GuestState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAppMode } from '../../contexts/AppModeContext';
import { useAuth } from '../../contexts/AuthContext';
import { refreshInbox, useConversations, useUnreadTotal } from '../../hooks/useConversations';
import { spacing, stateImages } from '../../theme';
import { formatCount } from '../../utils/text';
import { ConversationRow } from './components/ConversationRow';

export function MessagesScreen() {
  const navigation = useNavigation();
  const { isSignedIn } = useAuth();
  const isFamily = useAppMode().mode === 'family';
  const unreadCount = useUnreadTotal();
  const subtitle = unreadCount > 0 ? formatCount(unreadCount, 'unread message') : 'Keep in touch';

  return (
    <Screen
      largeTitle
      title="Messages"
      subtitle={subtitle}
      scrollable={!isSignedIn}
      actions={
        isSignedIn &&
        isFamily && (
          <IconButton
            icon="square-edit-outline"
            label="New message"
            variant="primary"
            onPress={() => navigation.navigate('NewMessage')}
          />
        )
      }
    >
      {isSignedIn ? (
        <ConversationList />
      ) : (
        <GuestState
          image={stateImages.noMessages}
          title="Chat with other families"
          message="Sign in to swap ideas, arrange play dates and ask providers a question."
        />
      )}
    </Screen>
  );
}

function ConversationList() {
  const queryClient = useQueryClient();

  return (
    <PagedList
      query={useConversations()}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      ItemSeparatorComponent={RowGap}
      skeleton={<CardRowsSkeleton />}
      emptyState={<NoConversations />}
      offlineMessage="Connect to get new messages."
      onRefresh={() => refreshInbox(queryClient)}
    />
  );
}

function NoConversations() {
  const navigation = useNavigation();
  const isProvider = useAppMode().mode === 'provider';

  return (
    <EmptyState
      image={stateImages.noMessages}
      title="No messages yet"
      message={
        isProvider
          ? 'Questions from families arrive here. You can also write to families who have booked a session.'
          : 'Write to someone in your plans, or ask a provider a question from their page.'
      }
    >
      {isProvider ? (
        <Button label="See your sessions" onPress={() => navigation.navigate('OwnSessions')} />
      ) : (
        <Button label="Find an activity" onPress={() => navigation.navigate('Search')} />
      )}
    </EmptyState>
  );
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  rowGap: { height: spacing.md },
});
