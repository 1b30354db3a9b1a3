import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SubmitButton } from '../../components/form/SubmitButton';
import { LargeTitle } from '../../components/LargeTitle';
import { QueryNotice } from '../../components/QueryNotice';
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
      {previewQuery.data ? (
        <ConsequenceList
          preview={previewQuery.data}
          shouldDeleteReviews={shouldDeleteReviews}
          onChange={setShouldDeleteReviews}
        />
      ) : (
        <QueryNotice query={previewQuery} offlineMessage="Connect to see what will be deleted." />
      )}
      {previewQuery.isLoading && <ListSkeleton rowCount={3} />}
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
