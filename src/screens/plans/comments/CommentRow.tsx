import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanCommentDetail } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { ReportUserButton } from '../../../components/report/ReportUserButton';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeletePlanComment } from '../../../hooks/usePlanComments';
import { spacing } from '../../../theme';
import { formatCommentTime } from '../describePlan';

interface CommentRowProps {
  planId: string;
  comment: PlanCommentDetail;
}

export function CommentRow({ planId, comment }: CommentRowProps) {
  const { author, text, createdAt, canDelete } = comment;

  return (
    <View style={styles.row}>
      <Avatar name={author.displayName} photoUrl={author.avatarUrl} size={36} />
      <View accessible style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label" weight="semibold">
            {author.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCommentTime(createdAt)}
          </Text>
        </View>
        <Text variant="label" color="textSecondary" selectable>
          {text}
        </Text>
      </View>
      {/* The key keeps a recycled row's open dialog from deleting another comment. */}
      {canDelete && <DeleteCommentButton key={comment.id} planId={planId} comment={comment} />}
      <ReportUserButton user={author} />
    </View>
  );
}

function DeleteCommentButton({ planId, comment }: CommentRowProps) {
  const isOnline = useIsOnline();
  const deleteComment = useDeletePlanComment(planId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete comment by ${comment.author.displayName}`}
        variant="plain"
        size={32}
        iconColor="textMuted"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming && !deleteComment.isSuccess}
        title="Delete this comment?"
        message="It will be deleted for everyone in the plan."
        confirmLabel="Delete"
        destructive
        loading={deleteComment.isPending}
        error={deleteComment.error}
        onConfirm={() => deleteComment.mutate(comment.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
