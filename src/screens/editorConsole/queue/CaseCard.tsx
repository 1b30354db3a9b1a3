import { StyleSheet, View } from 'react-native';

import type { QueueItem } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useShowToast } from '../../../components/Toast';
import { useEditorCommand } from '../../../hooks/useEditorConsole';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { radii, sizes, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount } from '../../../utils/text';
import { CommandButton, CommandRow } from '../components/CommandButton';
import { ConsoleCard } from '../components/ConsoleCard';
import type { RequestConfirmation } from '../components/useConfirmation';
import { formatElapsedTime } from '../timestamps';
import { buildRemovalConfirmation, getAuthorName, getCaseSummary, getCaseTitle } from './caseTexts';
import { ReportedText } from './ReportedText';

interface CaseCardProps {
  item: QueueItem;
  onOpen: () => void;
  onConfirm: RequestConfirmation;
}

const PHOTO_SIZE = 56;

export function CaseCard({ item, onOpen, onConfirm }: CaseCardProps) {
  const isNarrow = useIsNarrowForText();
  const title = getCaseTitle(item);
  const summary = getCaseSummary(item);

  return (
    <ConsoleCard>
      <CaseStatus item={item} />
      <Touchable
        aria-label={`Details of ${title}, ${summary}`}
        onPress={onOpen}
        style={styles.subject}
      >
        {!isNarrow && <CaseThumbnail item={item} />}
        <View style={styles.titles}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Touchable>
      {item.targetType !== 'activity' && <ReportedText content={item.content} numberOfLines={4} />}
      <DecisionButtons item={item} onConfirm={onConfirm} />
    </ConsoleCard>
  );
}

function CaseThumbnail({ item }: Pick<CaseCardProps, 'item'>) {
  const { author, photoUrls } = item.content;

  if (item.targetType === 'user') {
    return <Avatar name={getAuthorName(item)} photoUrl={author?.avatarUrl} size={PHOTO_SIZE} />;
  }
  return photoUrls[0] ? <Photo url={photoUrls[0]} style={styles.photo} /> : null;
}

function CaseStatus({ item }: Pick<CaseCardProps, 'item'>) {
  const { isHidden, isDeleted, author } = item.content;

  return (
    <View style={styles.status}>
      <View style={styles.pills}>
        {isHidden && <StatusPill tone="error" icon="eye-off-outline" label="Auto-hidden" />}
        <StatusPill
          tone="warning"
          icon="flag-outline"
          label={formatCount(item.reportCount, 'report')}
        />
        {isDeleted && <StatusPill label="Deleted by its author" />}
        {author?.isSuspended && <StatusPill label="Account suspended" />}
      </View>
      <Text variant="caption" color="textMuted">
        {formatElapsedTime(item.lastReportedAt)}
      </Text>
    </View>
  );
}

function DecisionButtons({ item, onConfirm }: Omit<CaseCardProps, 'onOpen'>) {
  const showToast = useShowToast();
  const isRestorable = item.content.isHidden && !item.content.isDeleted;
  const keepMutation = useEditorCommand('keepItem', item.id, () =>
    showToast(isRestorable ? 'Restored. Families can see it again.' : 'Reports dismissed'),
  );
  const keepLabel = isRestorable ? 'Restore' : 'Keep';
  const removal = buildRemovalConfirmation(item);
  const title = getCaseTitle(item);

  function keepItem() {
    // Unlike the callbacks of `mutate`, the promise settles after the card has left the list.
    keepMutation
      .mutateAsync()
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <CommandRow>
      <CommandButton
        label={keepLabel}
        accessibilityLabel={`${keepLabel} ${title}`}
        loading={keepMutation.isPending}
        onPress={keepItem}
      />
      <CommandButton
        label={removal.confirmLabel}
        accessibilityLabel={`${removal.confirmLabel} ${title}`}
        variant="danger"
        disabled={keepMutation.isPending}
        onPress={() => onConfirm(removal)}
      />
    </CommandRow>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.input },
  titles: { flex: 1 },
});
