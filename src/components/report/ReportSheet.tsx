import { type PropsWithChildren, useState } from 'react';

import type { PublicUser } from '../../api';
import { useAuth } from '../../contexts/AuthContext';
import { useOpenSignIn } from '../../hooks/useRequireSignIn';
import { BlockDialog } from '../../screens/messages/components/BlockDialog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { getReportTitle, ReportReasonSheet, type ReportTarget } from './ReportReasonSheet';

interface ReportSheetProps extends PropsWithChildren {
  title: string;
  target: ReportTarget;
  /** The user to offer blocking; null for a deleted account. */
  user: PublicUser | null;
  onClose: () => void;
  onBlocked?: () => void;
}

/** The menu of someone else's content: the `ListRow` children, Report and Block. Mount it to open it. */
export function ReportSheet({
  title,
  target,
  user,
  onClose,
  onBlocked,
  children,
}: ReportSheetProps) {
  const { isSignedIn } = useAuth();
  const openSignIn = useOpenSignIn();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');

  function openStep(nextStep: typeof step) {
    if (isSignedIn) {
      setStep(nextStep);
    } else {
      onClose();
      openSignIn();
    }
  }

  if (step === 'report') {
    return <ReportReasonSheet target={target} onClose={onClose} />;
  }
  if (step === 'block' && user) {
    return <BlockDialog user={user} action="block" onClose={onClose} onSuccess={onBlocked} />;
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      <ListGroup plain>
        {children}
        <ListRow
          icon="flag-outline"
          title={getReportTitle(target)}
          onPress={() => openStep('report')}
        />
        {user && (
          <ListRow
            destructive
            icon="account-cancel-outline"
            title={`Block ${user.displayName}`}
            onPress={() => openStep('block')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
