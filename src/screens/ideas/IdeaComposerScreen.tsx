import { useState } from 'react';
import { z } from 'zod';

import type { ActivityCard, IdeaAudience } from '../../api';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { PostFields } from '../../components/posts/PostFields';
import { VisibilityNotice } from '../../components/posts/VisibilityNotice';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShowToast } from '../../components/Toast';
import { useSearchLocation } from '../../contexts/SearchLocationContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useForm } from '../../hooks/useForm';
import { useSaveIdea } from '../../hooks/useIdeas';
import type { PhotoUploadStatus } from '../../hooks/usePhotoUploads';
import type { RootScreenProps } from '../../navigation/types';
import { postTextSchema } from '../../utils/posts';
import { LinkedActivityField } from './components/LinkedActivityField';

const ideaSchema = z.object({
  text: postTextSchema,
  photoUrls: z.array(z.string()),
  activity: z.custom<ActivityCard | null>(),
  audience: z.custom<IdeaAudience>(),
});

const EMPTY_IDEA: z.input<typeof ideaSchema> = {
  text: '',
  photoUrls: [],
  activity: null,
  audience: 'nearby',
};

const AUDIENCE_OPTIONS = [
  { value: 'nearby', label: 'Parents nearby' },
  { value: 'planMembers', label: 'My plans' },
] as const;

export function IdeaComposerScreen({ route }: RootScreenProps<'IdeaComposer'>) {
  const idea = route.params?.idea;
  const { location } = useSearchLocation();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const saveMutation = useSaveIdea(idea);
  const [photoStatus, setPhotoStatus] = useState<PhotoUploadStatus>('idle');
  const hasPendingPhotos = photoStatus !== 'idle';
  const { text, photoUrls, activity, audience } = idea ?? EMPTY_IDEA;
  const form = useForm({
    schema: ideaSchema,
    initialValues: { text, photoUrls, activity, audience },
    onSubmit: async ({ activity: linkedActivity, ...values }) => {
      await saveMutation.mutateAsync({ ...values, activityId: linkedActivity?.id ?? null });
      showToast(`Your idea has been ${idea ? 'updated' : 'shared'}.`);
      closeScreen();
    },
  });
  const audienceHints = {
    nearby: `Anyone browsing near ${idea?.cityLabel ?? location.label}. They see the city, never your position.`,
    planMembers: 'Only the people who share a plan with you.',
  };

  return (
    <FormScreen
      form={{ ...form, dirty: form.dirty || hasPendingPhotos }}
      title={idea ? 'Edit idea' : 'Share an idea'}
      submitLabel={idea ? 'Save changes' : 'Share idea'}
      isSubmitDisabled={hasPendingPhotos}
    >
      {idea && <VisibilityNotice post={idea} />}
      <PostFields
        form={form}
        label="Your idea"
        placeholder="What did your family love doing?"
        onPhotoStatusChange={setPhotoStatus}
      />
      <LinkedActivityField
        activity={form.values.activity}
        onChange={(value) => form.setFieldValue('activity', value)}
      />
      <Field hint={audienceHints[form.values.audience]}>
        <SectionHeader title="Who can see it?" />
        <SegmentedControl
          label="Audience"
          options={AUDIENCE_OPTIONS}
          value={form.values.audience}
          onChange={(value) => form.setFieldValue('audience', value)}
        />
      </Field>
    </FormScreen>
  );
}
