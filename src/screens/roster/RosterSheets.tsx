import type { Roster } from '../../api';
import { SessionSheet } from '../activityEditor/sessions/SessionSheet';
import { CancellationSheet } from './CancellationSheet';
import { FamilySheet } from './FamilySheet';
import { MessageSheet } from './MessageSheet';
import { SessionActionsSheet } from './SessionActionsSheet';

export type RosterSheetName = 'actions' | 'editor' | 'cancellation' | 'sessionMessage' | 'family';

interface RosterSheetsProps {
  roster: Roster;
  sheetName: RosterSheetName | undefined;
  selectedBookingId: string | undefined;
  onChange: (sheetName: RosterSheetName | undefined) => void;
}

/** The sheets with a text field stay mounted while closed, which keeps their drafts. */
export function RosterSheets({
  roster,
  sheetName,
  selectedBookingId,
  onChange,
}: RosterSheetsProps) {
  const { session, entries } = roster;
  const selectedEntry = entries.find((entry) => entry.bookingId === selectedBookingId);
  const closeSheet = () => onChange(undefined);

  return (
    <>
      {sheetName === 'actions' && (
        <SessionActionsSheet session={session} onSelect={onChange} onClose={closeSheet} />
      )}
      {sheetName === 'editor' && (
        <SessionSheet
          session={session}
          bookedAction={{ label: 'Cancel session', onPress: () => onChange('cancellation') }}
          onClose={closeSheet}
        />
      )}
      <CancellationSheet
        visible={sheetName === 'cancellation'}
        roster={roster}
        onClose={closeSheet}
      />
      <MessageSheet
        visible={sheetName === 'sessionMessage'}
        sessionId={session.id}
        onClose={closeSheet}
      />
      {selectedEntry && sheetName === 'family' && (
        <FamilySheet entry={selectedEntry} onClose={closeSheet} />
      )}
    </>
  );
}
