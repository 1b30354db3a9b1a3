import { Pressable, View } from 'react-native';

import { ActivityCard } from '../../../components/activity/ActivityCard';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { createStyles, sizes, spacing } from '../../../theme';
import { formatDayAndTime } from '../messageTexts';
import { DeliveryStatus } from './DeliveryStatus';
import type { ThreadRow } from './threadRows';

interface MessageRowProps {
  row: ThreadRow;
  senderName: string;
  isNewest: boolean;
  onOpenOptions: () => void;
}

const BUBBLE_RADIUS = sizes.touchTarget / 2;
const TAIL_RADIUS = 6;

export function MessageRow({ row, senderName, isNewest, onOpenOptions }: MessageRowProps) {
  const styles = useStyles();
  const { isOwn, text, activity } = row;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {row.hasSeparator && (
        <Text variant="caption" color="textMuted" style={styles.separator}>
          {formatDayAndTime(row.sentAt)}
        </Text>
      )}
      {text ? (
        <Pressable
          role="button"
          aria-label={`${senderName}: ${text}`}
          accessibilityActions={[{ name: 'activate', label: 'Message options' }]}
          onAccessibilityAction={onOpenOptions}
          onLongPress={onOpenOptions}
          style={({ pressed }) => [
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
            pressed && styles.pressed,
          ]}
        >
          <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
        </Pressable>
      ) : null}
      {activity && (
        <View style={styles.attachment}>
          <ActivityCard activity={activity} />
        </View>
      )}
      {row.isActivityRemoved && (
        <View style={styles.attachment}>
          <Notice tone="neutral" message="This activity is no longer listed." />
        </View>
      )}
      {!isOwn && !text && (
        <IconButton
          icon="dots-horizontal"
          label="Message options"
          variant="plain"
          size={32}
          onPress={onOpenOptions}
        />
      )}
      {isOwn && <DeliveryStatus row={row} isNewest={isNewest} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', gap: spacing.sm, paddingVertical: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  separator: { alignSelf: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
  bubble: {
    maxWidth: '82%',
    paddingVertical: 9,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: BUBBLE_RADIUS,
  },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  pressed: { opacity: 0.75 },
  attachment: { width: 310, maxWidth: '100%' },
}));
