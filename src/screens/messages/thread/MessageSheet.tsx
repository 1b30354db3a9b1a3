import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDayAndTime } from '../messageTexts';
import type { ThreadRow } from './threadRows';

interface MessageSheetProps {
  row: ThreadRow;
  onClose: () => void;
}

/** Opens on a long press, with the message's time and its text to select and copy. */
export function MessageSheet({ row, onClose }: MessageSheetProps) {
  return (
    <Sheet visible title={formatDayAndTime(row.sentAt)} onClose={onClose}>
      <Text selectable>{row.text}</Text>
      <Text variant="caption" color="textMuted">
        Touch and hold the text to copy it.
      </Text>
    </Sheet>
  );
}
