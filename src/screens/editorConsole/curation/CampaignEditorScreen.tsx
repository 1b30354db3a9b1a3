import { useState } from 'react';

import type { EditorCampaignDetail } from '../../../api';
import { CampaignBanner } from '../../../components/CampaignBanner';
import { PhotosField } from '../../../components/photos/PhotosField';
import { useShowToast } from '../../../components/Toast';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useForm } from '../../../hooks/useForm';
import { useEditorCampaign, useSaveCampaign } from '../../../hooks/useEditorCuration';
import type { PhotoUploadStatus } from '../../../hooks/usePhotoUploads';
import type { RootScreenProps } from '../../../navigation/types';
import { toIsoDate } from '../../../utils/dates';
import { ActivitiesField } from './ActivitiesField';
import { TextFields, WindowFields } from './CurationFields';
import { buildCampaignValues, campaignSchema, getPublishedCards } from './curationForm';
import { CurationFormScreen } from './CurationFormScreen';
import { CurationLoader } from './CurationLoader';

export function CampaignEditorScreen({ route }: RootScreenProps<'CampaignEditor'>) {
  return route.params ? (
    <SavedCampaignForm campaignId={route.params.campaignId} />
  ) : (
    <CampaignForm />
  );
}

function SavedCampaignForm({ campaignId }: { campaignId: string }) {
  const campaignQuery = useEditorCampaign(campaignId);

  return (
    <CurationLoader title="Edit campaign" query={campaignQuery}>
      {(campaign) => <CampaignForm campaign={campaign} />}
    </CurationLoader>
  );
}

function CampaignForm({ campaign }: { campaign?: EditorCampaignDetail }) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const saveMutation = useSaveCampaign(campaign?.id);
  const [uploadStatus, setUploadStatus] = useState<PhotoUploadStatus>('idle');
  const form = useForm({
    schema: campaignSchema,
    initialValues: buildCampaignValues(campaign),
    onSubmit: async (body) => {
      await saveMutation.mutateAsync(body);
      showToast('Campaign saved');
      closeScreen();
    },
  });
  const { title, imageUrl, endsOn, entries } = form.values;
  const banner = { imageUrl: imageUrl ?? '', endsOn: endsOn ?? toIsoDate(new Date()) };

  return (
    <CurationFormScreen
      form={form}
      title={campaign ? 'Edit campaign' : 'New campaign'}
      submitLabel="Save campaign"
      isSubmitDisabled={uploadStatus !== 'idle'}
      banner={banner}
    >
      <TextFields form={form} titlePlaceholder="Such as Summer splash" />
      <PhotosField
        label="Banner picture"
        hint="A wide picture works best. The title covers its left side."
        value={imageUrl ? [imageUrl] : []}
        maxCount={1}
        error={form.getFieldError('imageUrl')}
        onChange={([url]) => form.setFieldValue('imageUrl', url ?? null)}
        onStatusChange={setUploadStatus}
      />
      {imageUrl && (
        <CampaignBanner
          campaign={{ ...banner, title, activityCount: getPublishedCards(entries).length }}
        />
      )}
      <WindowFields form={form} />
      <ActivitiesField form={form} />
    </CurationFormScreen>
  );
}
