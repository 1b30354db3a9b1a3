import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useOpenSignIn } from '../../hooks/useRequireSignIn';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ReportReasonSheet, type ReportTarget } from './ReportReasonSheet';

interface ReportButtonProps {
  label: string;
  target: ReportTarget;
  /** The round button of a screen header. */
  iconOnly?: boolean;
}

export function ReportButton({ label, target, iconOnly }: ReportButtonProps) {
  const { isSignedIn } = useAuth();
  const openSignIn = useOpenSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const openReport = () => (isSignedIn ? setIsOpen(true) : openSignIn());

  return (
    <>
      {iconOnly ? (
        <IconButton icon="flag-outline" label={label} onPress={openReport} />
      ) : (
        <Button compact variant="link" icon="flag-outline" label={label} onPress={openReport} />
      )}
      {isOpen && <ReportReasonSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
