import type { Form } from '../../hooks/useForm';
import type { PhotoUploadStatus } from '../../hooks/usePhotoUploads';
import { MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT } from '../../utils/posts';
import { FormTextField } from '../form/FormTextField';
import { PhotosField } from '../photos/PhotosField';

interface PostValues {
  text: string;
  photoUrls: string[];
}

interface PostFieldsProps<Values extends PostValues> {
  form: Form<Values>;
  label: string;
  placeholder: string;
  onPhotoStatusChange: (status: PhotoUploadStatus) => void;
}

/** The text and photos of a review, tip or idea. */
export function PostFields<Values extends PostValues>({
  form,
  label,
  placeholder,
  onPhotoStatusChange,
}: PostFieldsProps<Values>) {
  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label={label}
        hideLabel
        placeholder={placeholder}
        multiline
        characterLimit={MAX_POST_LENGTH}
      />
      <PhotosField
        value={form.values.photoUrls}
        maxCount={MAX_POST_PHOTO_COUNT}
        error={form.getFieldError('photoUrls')}
        onChange={(photoUrls) => form.setFieldValue('photoUrls', photoUrls)}
        onStatusChange={onPhotoStatusChange}
      />
    </>
  );
}
