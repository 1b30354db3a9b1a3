import { useState } from 'react';

import type { RosterEntry } from '../../api';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ReportSheet } from '../../components/report/ReportSheet';
import { Sheet } from '../../components/Sheet';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildPhoneUrl } from '../provider/phoneUrl';
import { describeParty, getFamilyName } from './rosterTexts';

interface FamilySheetProps {
  entry: RosterEntry;
  onClose: () => void;
}

export function FamilySheet({ entry, onClose }: FamilySheetProps) {
  const openConversation = useOpenConversation();
  const openUrl = useOpenUrl();
  const [isReporting, setIsReporting] = useState(false);
  const { family, phone, note } = entry;

  function messageFamily(userId: string) {
    onClose();
    openConversation(userId);
  }

  if (isReporting && family) {
    return (
      <ReportSheet
        title={family.displayName}
        target={{ type: 'user', id: family.id }}
        user={family}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={getFamilyName(entry)} onClose={onClose}>
      {note ? <Notice tone="warning" message={note} /> : null}
      <ListGroup plain>
        <ListRow icon="account-multiple-outline" title={describeParty(entry)} />
        {phone ? (
          <ListRow
            icon="phone-outline"
            title="Call"
            value={phone}
            onPress={() => openUrl(buildPhoneUrl(phone), 'This device can’t make calls.')}
          />
        ) : null}
        {family && (
          <ListRow
            icon="message-outline"
            title="Message"
            onPress={() => messageFamily(family.id)}
          />
        )}
        {family && (
          <ListRow
            icon="flag-outline"
            title="Report or block"
            onPress={() => setIsReporting(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
