import { useState } from 'react';

import type { UserProfile } from '../../api';
import { FormScreen } from '../../components/form/FormScreen';
import { AvatarField } from '../../components/photos/AvatarField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import type { PhotoUploadStatus } from '../../hooks/usePhotoUploads';
import { useUpdateProfile } from '../../hooks/useProfile';
import { profileFormSchema } from '../../utils/accountSchemas';
import { NameField } from './components/NameField';

export function ProfileEditorScreen() {
  const user = useCurrentUser().data;

  return user ? <ProfileForm user={user} /> : null;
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
