import { useState } from 'react';

import type { PlanCommentDetail } from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ReportSheet } from '../../../components/report/ReportSheet';
import { useAuth } from '../../../contexts/AuthContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeletePlanComment } from '../../../hooks/usePlanComments';

interface CommentMenuProps {
  planId: string;
  comment: PlanCommentDetail;
}

/** Delete for the user's own comment; otherwise a menu with Report, Block and the owner's Delete. */
export function CommentMenu({ planId, comment }: CommentMenuProps) {
  const { author, canDelete } = comment;
  const isAuthor = useAuth().userId === author.id;
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <IconButton
        icon={isAuthor ? 'trash-can-outline' : 'dots-horizontal'}
        label={isAuthor ? 'Delete your comment' : `Options for ${author.displayName}’s comment`}
        variant="plain"
        size={32}
        iconColor="textMuted"
        disabled={isAuthor && !isOnline}
        onPress={() => setOverlay(isAuthor ? 'delete' : 'menu')}
      />
      {overlay === 'menu' && (
        <ReportSheet
          title={author.displayName}
          target={{ type: 'planComment', id: comment.id }}
          user={author}
          onClose={closeOverlay}
        >
          {canDelete && (
            <ListRow
              icon="trash-can-outline"
              title="Delete comment"
              disabled={!isOnline}
              onPress={() => setOverlay('delete')}
            />
          )}
        </ReportSheet>
      )}
      {overlay === 'delete' && (
        <DeleteCommentDialog planId={planId} comment={comment} onCancel={closeOverlay} />
      )}
    </>
  );
}

function DeleteCommentDialog({
  planId,
  comment,
  onCancel,
}: CommentMenuProps & { onCancel: () => void }) {
  const deleteComment = useDeletePlanComment(planId);

  return (
    <ConfirmDialog
      visible={!deleteComment.isSuccess}
      title="Delete this comment?"
      message="It will be deleted for everyone in the plan."
      confirmLabel="Delete"
      destructive
      loading={deleteComment.isPending}
      error={deleteComment.error}
      onConfirm={() => deleteComment.mutate(comment.id)}
      onCancel={onCancel}
    />
  );
}
