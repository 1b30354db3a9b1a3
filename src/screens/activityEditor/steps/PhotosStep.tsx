import { StyleSheet } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Photo } from '../../../components/Photo';
import { PhotosField } from '../../../components/photos/PhotosField';
import type { EditorProps } from '../useActivityEditor';

const MAX_PHOTO_COUNT = 10;

export function PhotosStep({ editor }: EditorProps) {
  const { values, setFieldValue, getFieldError } = editor.form;

  return (
    <>
      {values.photoUrls[0] && <Photo url={values.photoUrls[0]} style={styles.cover} />}
      <PhotosField
        value={values.photoUrls}
        maxCount={MAX_PHOTO_COUNT}
        hasCover
        hint={
          values.photoUrls.length > 1
            ? 'Tap a photo to move it or make it the cover.'
            : 'You need one to publish. The first is the cover.'
        }
        error={getFieldError('photoUrls')}
        onChange={(urls) => setFieldValue('photoUrls', urls)}
        onStatusChange={editor.setUploadStatus}
      />
      {editor.uploadStatus === 'failed' ? (
        <Notice tone="warning" message="Retry or remove the photo that failed to continue." />
      ) : (
        <Notice
          icon="lightbulb-on-outline"
          message="Bright, wide photos of the room in action work best. Ask a parent before you show their child."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
});
