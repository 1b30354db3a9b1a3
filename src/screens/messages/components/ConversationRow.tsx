import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CountBadge } from '../../../components/CountBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDrafts } from '../../../contexts/messaging/DraftsContext';
import { useOutbox } from '../../../contexts/messaging/OutboxContext';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { formatPreview, formatTimeOrDay, getOtherUserName } from '../messageTexts';

interface ConversationRowProps {
  conversation: ConversationSummary;
}

function usePreview({ id, otherUser, lastMessage, unreadCount }: ConversationSummary) {
  const draft = useDrafts().getDraft(id);
  const failedMessage = useOutbox().pendingMessages.find(
    ({ conversationId, errorCode }) => conversationId === id && errorCode,
  );

  if (failedMessage) {
    return { text: `Not sent: ${formatPreview(failedMessage)}`, color: 'error' } as const;
  }
  if (unreadCount === 0 && (draft.text.trim() || draft.activity)) {
    return { text: `Draft: ${formatPreview(draft)}`, color: 'primary' } as const;
  }
  const prefix = lastMessage?.senderId === otherUser?.id ? '' : 'You: ';
  const text = lastMessage ? prefix + formatPreview(lastMessage) : '';
  return { text, color: unreadCount > 0 ? 'text' : 'textSecondary' } as const;
}

export function ConversationRow({ conversation }: ConversationRowProps) {
  const { id, otherUser, providerName, lastMessageAt, unreadCount } = conversation;
  const name = getOtherUserName(conversation);
  const navigation = useNavigation();
  const isNarrow = useIsNarrowForText();
  const preview = usePreview(conversation);
  const time = lastMessageAt && formatTimeOrDay(lastMessageAt);
  const isUnread = unreadCount > 0;
  const unreadText = isUnread && `${unreadCount} unread`;
  const phrases = [name, providerName, unreadText, preview.text, time];

  return (
    <Card padding={0}>
      <Touchable
        aria-label={phrases.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        style={styles.row}
      >
        {!isNarrow && <Avatar name={name} photoUrl={otherUser?.avatarUrl} size={52} />}
        <View style={styles.texts}>
          <View style={!isNarrow && styles.line}>
            <Text weight="semibold" numberOfLines={1} style={!isNarrow && styles.fill}>
              {name}
            </Text>
            <Text variant="caption" color={isUnread ? 'primary' : 'textMuted'}>
              {time}
            </Text>
          </View>
          {providerName ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {providerName}
            </Text>
          ) : null}
          <View style={styles.line}>
            <Text
              variant="label"
              weight={isUnread ? 'medium' : 'regular'}
              color={preview.color}
              numberOfLines={isNarrow ? 2 : 1}
              style={styles.fill}
            >
              {preview.text}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
