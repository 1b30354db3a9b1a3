import type { SessionSummary } from '../../../api';
import { Notice } from '../../../components/Notice';
import { describeMismatch } from '../../../utils/fit';

interface AgeWarningProps {
  session: SessionSummary | undefined;
  childIds: string[];
}

/** Names each chosen child whom the activity does not suit on the session's date. */
export function AgeWarning({ session, childIds }: AgeWarningProps) {
  const mismatches = (session?.fit?.children ?? [])
    .filter(({ childId }) => childIds.includes(childId))
    .flatMap((child) => describeMismatch(child) ?? []);

  if (mismatches.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Outside the age range"
      message={`${mismatches.join(' ')} Check with the provider before you go.`}
    />
  );
}
