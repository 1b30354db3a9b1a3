import type { ConversationSummary } from '../../../api';
import { Text } from '../../../components/Text';
import { BlockedBar } from './BlockedBar';
import { Composer } from './Composer';

interface ThreadFooterProps {
  conversation: ConversationSummary;
}

export function ThreadFooter({ conversation: { id, otherUser, isBlocked } }: ThreadFooterProps) {
  if (!otherUser) {
    return (
      <Text variant="label" color="textSecondary" align="center">
        This person has left Puddlehop, and their messages were deleted.
      </Text>
    );
  }
  return isBlocked ? <BlockedBar user={otherUser} /> : <Composer conversationId={id} />;
}
