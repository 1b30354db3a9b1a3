import { StyleSheet, View } from 'react-native';

import type { ConversationSummary } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { BackButton } from '../../../components/BackButton';
import { Text } from '../../../components/Text';
import { useSocketStatus } from '../../../contexts/SocketContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { describeRelation, getOtherUserName } from '../messageTexts';
import { ThreadMenu } from './ThreadMenu';

interface ThreadHeaderProps {
  conversation: ConversationSummary;
}

// Hides the brief reconnection that follows each token expiry.
const STATUS_DELAY_MS = 2000;

export function ThreadHeader({ conversation }: ThreadHeaderProps) {
  const { otherUser, isBlocked } = conversation;
  const displayName = getOtherUserName(conversation);
  const isNarrow = useIsNarrowForText();
  const isConnecting = useSocketStatus() === 'connecting';
  const wasConnecting = useDebouncedValue(isConnecting, STATUS_DELAY_MS);
  const subtitle = isConnecting && wasConnecting ? 'Connecting…' : describeRelation(conversation);

  return (
    <View style={styles.header}>
      <BackButton />
      {!isNarrow && <Avatar name={displayName} photoUrl={otherUser?.avatarUrl} />}
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {displayName}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {otherUser && <ThreadMenu otherUser={otherUser} isBlocked={isBlocked} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
