import type { AuditAction, AuditLogEntry, AuditTargetType } from '../../../api';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import type { IconName } from '../../../components/Icon';
import { useAuditLog } from '../../../hooks/useEditorConsole';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { stateImages, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatTimestamp } from '../timestamps';

interface AuditRowProps {
  entry: Omit<AuditLogEntry, 'id'>;
}

const actionDetails: Record<AuditAction, { verb: string; icon: IconName; tone: Tone }> = {
  create: { verb: 'Created', icon: 'plus', tone: 'info' },
  update: { verb: 'Edited', icon: 'pencil-outline', tone: 'info' },
  delete: { verb: 'Deleted', icon: 'trash-can-outline', tone: 'error' },
  keep: { verb: 'Kept', icon: 'check', tone: 'success' },
  remove: { verb: 'Removed', icon: 'eye-off-outline', tone: 'error' },
  suspend: { verb: 'Suspended', icon: 'account-cancel-outline', tone: 'error' },
  restore: { verb: 'Restored', icon: 'restore', tone: 'success' },
  verify: { verb: 'Verified', icon: 'check-decagram-outline', tone: 'success' },
  retry: { verb: 'Retried', icon: 'refresh', tone: 'warning' },
  settle: { verb: 'Settled', icon: 'cash-check', tone: 'success' },
};

const targetLabels: Record<AuditTargetType, string> = {
  review: 'a review',
  tip: 'a tip',
  idea: 'an idea',
  activity: 'an activity',
  message: 'a message',
  planComment: 'a plan comment',
  user: 'an account',
  provider: 'a provider',
  list: 'a list',
  campaign: 'a campaign',
  refund: 'a refund',
};

export function AuditLogScreen() {
  const logQuery = useAuditLog();

  return (
    <Screen title="Audit log">
      <PagedList
        query={logQuery}
        ItemSeparatorComponent={Divider}
        renderItem={(entry) => <AuditRow entry={entry} />}
        emptyState={
          <EmptyState
            image={stateImages.noPlans}
            title="Nothing recorded yet"
            message="Each editor’s decisions and changes will show up here."
          />
        }
      />
    </Screen>
  );
}

function AuditRow({ entry }: AuditRowProps) {
  const isNarrow = useIsNarrowForText();
  const { verb, icon, tone } = actionDetails[entry.action];
  // Removing a reported user deletes nothing; the suspension has an entry of its own.
  const isUserReport = entry.action === 'remove' && entry.targetType === 'user';
  const subject = joinDetails(entry.title, entry.affectedUser?.displayName);
  const attribution = joinDetails(
    `By ${entry.editor?.displayName ?? 'a former editor'}`,
    formatTimestamp(entry.createdAt),
  );

  return (
    <ListRow
      leading={!isNarrow && <IconCircle icon={icon} tone={tone} />}
      title={`${isUserReport ? 'Upheld reports about' : verb} ${targetLabels[entry.targetType]}`}
      subtitle={[subject, attribution].filter(Boolean).join('\n')}
    />
  );
}
