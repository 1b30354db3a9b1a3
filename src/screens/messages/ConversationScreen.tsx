import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback, type QueryState } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useConversation, useConversationIdWithUser } from '../../hooks/useConversations';
import { useMessageThread } from '../../hooks/useMessageThread';
import type { RootScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/httpClient';
import { stateImages } from '../../theme';
import { getErrorMessage, isNotFoundError } from '../../utils/errorMessages';
import { MessageList } from './thread/MessageList';
import { ThreadFooter } from './thread/ThreadFooter';
import { ThreadHeader } from './thread/ThreadHeader';
import { ThreadSkeleton } from './thread/ThreadSkeleton';

const REFUSAL_STATUSES = [403, 404, 422, 429];

export function ConversationScreen({ route: { params } }: RootScreenProps<'Conversation'>) {
  // A link or a notification can change the params of a screen that is already open.
  return 'conversationId' in params ? (
    <Conversation key={params.conversationId} conversationId={params.conversationId} />
  ) : (
    <ConversationWithUser key={params.userId} userId={params.userId} />
  );
}

function ConversationWithUser({ userId }: { userId: string }) {
  const idQuery = useConversationIdWithUser(userId);

  return idQuery.data ? (
    <Conversation conversationId={idQuery.data} />
  ) : (
    <ConversationFallback query={idQuery} />
  );
}

function Conversation({ conversationId }: { conversationId: string }) {
  const conversationQuery = useConversation(conversationId);
  const thread = useMessageThread(conversationId);
  const conversation = conversationQuery.data;

  if (isNotFoundError(thread.catchUpQuery.error)) {
    return <ConversationFallback query={thread.catchUpQuery} />;
  }
  if (!conversation) {
    return <ConversationFallback query={conversationQuery} />;
  }
  return (
    <Screen
      header={<ThreadHeader conversation={conversation} />}
      footer={<ThreadFooter conversation={conversation} />}
    >
      <MessageList conversation={conversation} thread={thread} />
    </Screen>
  );
}

function ConversationFallback({ query }: { query: QueryState }) {
  const navigation = useNavigation();
  const { error } = query;
  const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0);

  return (
    <Screen title="Conversation" scrollable>
      {isRefused ? (
        <EmptyState
          image={stateImages.noMessages}
          title="Can’t open this conversation"
          message={getErrorMessage(error)}
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}
