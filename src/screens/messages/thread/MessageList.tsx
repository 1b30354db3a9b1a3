import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import type { ConversationSummary } from '../../../api';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryView';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import type { useMessageThread } from '../../../hooks/useMessageThread';
import { createStyles, spacing, stateImages } from '../../../theme';
import { getOtherUserName } from '../messageTexts';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import type { ThreadRow } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThreadRows } from './useThreadRows';

interface MessageListProps {
  conversation: ConversationSummary;
  thread: ReturnType<typeof useMessageThread>;
}

interface RowListProps extends Pick<MessageListProps['thread'], 'historyQuery'> {
  rows: ThreadRow[];
  otherUserName: string;
}

// A new message scrolls into view near the end of the thread, and leaves a reader further up in place.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ conversation, thread }: MessageListProps) {
  const styles = useStyles();
  const { messages, historyQuery, catchUpQuery } = thread;
  const rows = useThreadRows(conversation, messages);
  const otherUserName = getOtherUserName(conversation);

  return (
    <View style={styles.thread}>
      {catchUpQuery.isError && !catchUpQuery.isPaused && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message="Couldn’t check for new messages."
            action={{ label: 'Retry', onPress: catchUpQuery.refetch }}
          />
        </View>
      )}
      {historyQuery.data && rows.length > 0 ? (
        <RowList rows={rows} otherUserName={otherUserName} historyQuery={historyQuery} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
          {historyQuery.data ? (
            <EmptyState
              compact
              image={stateImages.noMessages}
              title="Say hello"
              message={`Only you and ${otherUserName} are in this conversation.`}
            />
          ) : (
            <QueryFallback compact query={historyQuery} skeleton={<ThreadSkeleton />} />
          )}
        </ScrollView>
      )}
    </View>
  );
}

function RowList({ rows, otherUserName, historyQuery }: RowListProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedRow = rows.find(({ key }) => key === selectedKey);
  const newestPendingKey = rows[0]?.pendingMessage?.clientMessageId;

  useEffect(() => {
    if (newestPendingKey) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestPendingKey]);

  function loadEarlierMessages() {
    if (historyQuery.hasNextPage && !historyQuery.isFetchNextPageError) {
      void historyQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item, index }) => (
          <MessageRow
            row={item}
            senderName={item.isOwn ? 'You' : otherUserName}
            isNewest={index === 0}
            onOpenOptions={() => setSelectedKey(item.key)}
          />
        )}
        ListFooterComponent={<ShowMoreButton query={historyQuery} label="Show earlier messages" />}
        onEndReached={loadEarlierMessages}
        initialNumToRender={20}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      {selectedRow && <MessageSheet row={selectedRow} onClose={() => setSelectedKey(undefined)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thread: { flex: 1, borderTopWidth: 1, borderTopColor: colors.divider },
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  rows: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
}));
