import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { type PhotoUploadStatus, usePhotoUploads } from '../../hooks/usePhotoUploads';
import { radii, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadOverlay } from './UploadOverlay';

interface AvatarFieldProps {
  /** Its initial shows while there is no photo. */
  name: string;
  /** The uploaded photo's URL. */
  value: string | null;
  onChange: (url: string | null) => void;
  onStatusChange: (status: PhotoUploadStatus) => void;
}

export function AvatarField({ name, value, onChange, onStatusChange }: AvatarFieldProps) {
  const isOnline = useIsOnline();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { uploads, addUploads, retryUpload, removeUpload } = usePhotoUploads({
    onUploaded: (url) => onChange(url),
    onStatusChange,
  });
  const [upload] = uploads;

  function removePhoto() {
    onChange(null);
    setIsChoosingSource(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        <Avatar name={name} photoUrl={upload?.localUri ?? value} size={96} />
        {upload && (
          <UploadOverlay upload={upload} name="photo" onRetry={() => retryUpload(upload)} />
        )}
      </View>
      {upload?.errorMessage ? (
        <Text variant="label" color="error" align="center" role="alert" aria-live="polite">
          {upload.errorMessage}
        </Text>
      ) : null}
      {upload ? (
        <Button
          compact
          variant="link"
          label="Cancel upload"
          onPress={() => removeUpload(upload.id)}
        />
      ) : (
        <Button
          compact
          variant="link"
          icon="camera-outline"
          label={value ? 'Change photo' : 'Add a photo'}
          disabled={!isOnline}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      {isChoosingSource && (
        <PhotoSourceSheet
          title="Your photo"
          maxCount={1}
          onPick={addUploads}
          onClose={() => setIsChoosingSource(false)}
        >
          {value ? (
            <ListRow
              destructive
              icon="trash-can-outline"
              title="Remove photo"
              onPress={removePhoto}
            />
          ) : null}
        </PhotoSourceSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  avatar: { borderRadius: radii.pill, overflow: 'hidden' },
});
