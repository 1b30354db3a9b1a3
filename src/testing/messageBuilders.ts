import type { ConversationSummary, MessageDetail } from '../api';

export function buildMessage(
  sequenceNumber: number,
  overrides: Partial<MessageDetail> = {},
): MessageDetail {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: 'conversation-1',
    sequenceNumber,
    senderId: 'priya',
    clientMessageId: `client-${sequenceNumber}`,
    text: `Text ${sequenceNumber}`,
    activityId: null,
    activity: null,
    sentAt: '2027-01-08T15:00:00Z',
    ...overrides,
  };
}

export function buildConversation(
  overrides: Partial<ConversationSummary> = {},
): ConversationSummary {
  return {
    id: 'conversation-1',
    memberIds: ['user-1', 'priya'],
    otherUser: { id: 'priya', displayName: 'Priya', avatarUrl: null },
    providerName: null,
    sharedPlanTitle: null,
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    isBlocked: false,
    ...overrides,
  };
}
