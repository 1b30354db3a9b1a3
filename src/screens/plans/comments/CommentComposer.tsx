import { useState } from 'react';

import { FormError } from '../../../components/form/FormError';
import { MessageInput } from '../../../components/MessageInput';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAddPlanComment } from '../../../hooks/usePlanComments';
import { MAX_COMMENT_LENGTH } from '../planSchemas';

interface CommentComposerProps {
  planId: string;
}

export function CommentComposer({ planId }: CommentComposerProps) {
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const addComment = useAddPlanComment(planId);
  const showToast = useShowToast();
  const hasText = text.trim() !== '';
  const discardDialog = useDiscardGuard(hasText && !addComment.isPending);

  function sendComment() {
    addComment.mutate(text.trim(), {
      onSuccess: () => {
        // Keeps whatever was typed during the request.
        setText((currentText) => currentText.replace(text, '').trimStart());
        // The new comment is often off screen, below the proposals or behind the keyboard.
        showToast('Comment posted');
      },
    });
  }

  return (
    <>
      {isOnline ? (
        <FormError error={addComment.error} />
      ) : (
        <Text variant="label" weight="medium" color="warning" align="center" aria-live="polite">
          You’re offline. We’ll keep what you type.
        </Text>
      )}
      <MessageInput
        label="Add a comment"
        value={text}
        characterLimit={MAX_COMMENT_LENGTH}
        canSend={isOnline && hasText && !addComment.isPending}
        onChangeText={setText}
        onSend={sendComment}
      />
      {discardDialog}
    </>
  );
}
