import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ReportReasonSheet } from '../../../components/report/ReportReasonSheet';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDayAndTime } from '../messageTexts';
import type { ThreadRow } from './threadRows';

interface MessageSheetProps {
  row: ThreadRow;
  onClose: () => void;
}

/** The message's time, its text to select and copy, and Report. */
export function MessageSheet({ row, onClose }: MessageSheetProps) {
  const [isReporting, setIsReporting] = useState(false);

  if (isReporting && row.message) {
    return <ReportReasonSheet target={{ type: 'message', id: row.message.id }} onClose={onClose} />;
  }
  return (
    <Sheet visible title={formatDayAndTime(row.sentAt)} onClose={onClose}>
      {row.text ? (
        <>
          <Text selectable>{row.text}</Text>
          <Text variant="caption" color="textMuted">
            Touch and hold the text to copy it.
          </Text>
        </>
      ) : (
        <Text>{row.activity?.title ?? 'An activity that is no longer listed'}</Text>
      )}
      {!row.isOwn && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label="Report this message"
          onPress={() => setIsReporting(true)}
        />
      )}
    </Sheet>
  );
}
