import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SubmitButton } from '../../components/form/SubmitButton';
import { LargeTitle } from '../../components/LargeTitle';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useProfile';
import { ConsequenceList } from './components/ConsequenceList';

export function DeleteAccountScreen() {
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldDeleteReviews, setShouldDeleteReviews] = useState(false);

  return (
    <Screen
      title="Delete account"
      scrollable
      footer={
        <SubmitButton
          label="Delete my account"
          variant="danger"
          disabled={!previewQuery.data}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <LargeTitle overline="Before you go" title="Here’s what happens" />
      <Text color="textSecondary">
        Deleting your account is permanent, and signs you out on every phone. You can still browse
        as a guest.
      </Text>
      <QueryView query={previewQuery} compact skeleton={<ListSkeleton rowCount={3} />}>
        {(preview) => (
          <ConsequenceList
            preview={preview}
            shouldDeleteReviews={shouldDeleteReviews}
            onChange={setShouldDeleteReviews}
          />
        )}
      </QueryView>
      <ConfirmDialog
        visible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        loading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate(shouldDeleteReviews)}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
