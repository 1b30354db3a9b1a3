import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeletePost } from '../../hooks/usePosts';
import { getPostType, type Post } from '../../utils/posts';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { OfflineNotice } from '../OfflineNotice';
import { Sheet } from '../Sheet';
import { useShowToast } from '../Toast';

interface OwnPostSheetProps {
  post: Post;
  onClose: () => void;
  onDeleted?: () => void;
}

export function OwnPostSheet({ post, onClose, onDeleted }: OwnPostSheetProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const type = getPostType(post);
  const deleteMutation = useDeletePost(() => {
    showToast(`Your ${type} has been deleted.`);
    onClose();
    onDeleted?.();
  });

  function openComposer() {
    onClose();
    if ('kind' in post) {
      navigation.navigate('ReviewComposer', { activityId: post.activityId, reviewId: post.id });
    } else {
      navigation.navigate('IdeaComposer', { idea: post });
    }
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        visible
        destructive
        title={`Delete your ${type}?`}
        message="Its text and photos will be gone for good."
        confirmLabel="Delete"
        loading={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={() => deleteMutation.mutate(post)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet visible title={`Your ${type}`} onClose={onClose}>
      <OfflineNotice message="Connect to edit or delete it." />
      <ListGroup plain>
        {post.visibility !== 'removed' && (
          <ListRow
            icon="pencil-outline"
            title={`Edit ${type}`}
            disabled={!isOnline}
            onPress={openComposer}
          />
        )}
        <ListRow
          destructive
          icon="trash-can-outline"
          title={`Delete ${type}`}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
