import { useState } from 'react';

import type { UserProfile } from '../../api';
import { FormScreen } from '../../components/form/FormScreen';
import { AvatarField } from '../../components/photos/AvatarField';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import type { PhotoUploadStatus } from '../../hooks/usePhotoUploads';
import { useUpdateProfile } from '../../hooks/useProfile';
import { profileFormSchema } from '../../utils/accountSchemas';
import { NameField } from './components/NameField';

export function ProfileEditorScreen() {
  const userQuery = useCurrentUser();

  return userQuery.data ? (
    <ProfileForm user={userQuery.data} />
  ) : (
    <Screen title="Edit profile" backButton="close" scrollable>
      <QueryFallback query={userQuery} skeleton={<ListSkeleton rowCount={2} />} />
    </Screen>
  );
}

function ProfileForm({ user: { displayName, avatarUrl } }: { user: UserProfile }) {
  const closeScreen = useCloseScreen();
  const updateProfile = useUpdateProfile();
  const [uploadStatus, setUploadStatus] = useState<PhotoUploadStatus>('idle');
  const form = useForm({
    schema: profileFormSchema,
    initialValues: { displayName, avatarUrl },
    onSubmit: async (changes) => {
      await updateProfile.mutateAsync(changes);
      closeScreen();
    },
  });

  return (
    <FormScreen title="Edit profile" form={form} isSubmitDisabled={uploadStatus !== 'idle'}>
      <AvatarField
        name={form.values.displayName}
        value={form.values.avatarUrl}
        onChange={(url) => form.setFieldValue('avatarUrl', url)}
        onStatusChange={setUploadStatus}
      />
      <NameField form={form} />
    </FormScreen>
  );
}
