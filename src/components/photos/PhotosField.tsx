import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { type PhotoUploadStatus, usePhotoUploads } from '../../hooks/usePhotoUploads';
import { spacing } from '../../theme';
import { Field } from '../Field';
import { Text } from '../Text';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { AddPhotoTile, PhotoTile } from './PhotoTiles';
import { UploadedPhotos } from './UploadedPhotos';
import { UploadOverlay } from './UploadOverlay';

interface PhotosFieldProps {
  label?: string;
  /** The uploaded photos' URLs, in order. */
  value: string[];
  maxCount: number;
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
  hint?: string;
  error?: string;
  onChange: (urls: string[]) => void;
  onStatusChange: (status: PhotoUploadStatus) => void;
}

export function PhotosField({
  label = 'Photos',
  value,
  maxCount,
  hasCover = false,
  hint,
  error,
  onChange,
  onStatusChange,
}: PhotosFieldProps) {
  const isOnline = useIsOnline();
  // A finished upload keeps showing its local file, instead of downloading it again.
  const [localUris, setLocalUris] = useState<Record<string, string>>({});
  const { uploads, addUploads, retryUpload, removeUpload } = usePhotoUploads({
    onStatusChange,
    onUploaded(url, localUri) {
      setLocalUris((current) => ({ ...current, [url]: localUri }));
      onChange([...value, url]);
    },
  });
  const photoCount = value.length + uploads.length;

  return (
    <Field
      hint={isOnline ? hint : 'You can add photos when you’re back online.'}
      error={uploads.find((upload) => upload.errorMessage)?.errorMessage ?? error}
    >
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="textMuted">
          {photoCount} of {maxCount}
        </Text>
      </View>
      <View style={styles.tiles}>
        <UploadedPhotos
          urls={value}
          localUris={localUris}
          hasCover={hasCover}
          onChange={onChange}
        />
        {uploads.map((upload, uploadIndex) => {
          const name = `photo ${value.length + uploadIndex + 1}`;
          return (
            <PhotoTile
              key={upload.id}
              uri={upload.localUri}
              name={name}
              onRemove={() => removeUpload(upload.id)}
            >
              <UploadOverlay upload={upload} name={name} onRetry={() => retryUpload(upload)} />
            </PhotoTile>
          );
        })}
        {photoCount < maxCount && (
          <AddPhotos maxCount={maxCount - photoCount} onPick={addUploads} />
        )}
      </View>
    </Field>
  );
}

interface AddPhotosProps {
  maxCount: number;
  onPick: (localUris: string[]) => void;
}

function AddPhotos({ maxCount, onPick }: AddPhotosProps) {
  const isOnline = useIsOnline();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  return (
    <>
      <AddPhotoTile disabled={!isOnline} onPress={() => setIsChoosingSource(true)} />
      {isChoosingSource && (
        <PhotoSourceSheet
          title="Add photos"
          maxCount={maxCount}
          onPick={onPick}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
