import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useOpenSignIn } from '../../hooks/useRequireSignIn';
import { Button } from '../Button';
import { ReportReasonSheet, type ReportTarget } from './ReportReasonSheet';

interface ReportButtonProps {
  label: string;
  target: ReportTarget;
}

export function ReportButton({ label, target }: ReportButtonProps) {
  const { isSignedIn } = useAuth();
  const openSignIn = useOpenSignIn();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        compact
        variant="link"
        icon="flag-outline"
        label={label}
        onPress={() => (isSignedIn ? setIsOpen(true) : openSignIn())}
      />
      {isOpen && <ReportReasonSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
