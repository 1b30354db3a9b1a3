import { StyleSheet, View } from 'react-native';

import type { PhotoUpload } from '../../hooks/usePhotoUploads';
import { createStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface UploadOverlayProps {
  upload: PhotoUpload;
  /** Names the photo for screen readers, such as "photo 2". */
  name: string;
  onRetry: () => void;
}

/** Covers a photo with its upload's progress, or with a retry button after a failure. */
export function UploadOverlay({ upload, name, onRetry }: UploadOverlayProps) {
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);

  if (upload.errorMessage) {
    return (
      <Touchable aria-label={`Retry ${name}`} onPress={onRetry} style={styles.overlay}>
        <Icon name="refresh" size={22} color="onPhoto" />
        <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
          Retry
        </Text>
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${name}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
        {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.md,
    backgroundColor: colors.photoScrim,
  },
  track: {
    width: '60%',
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.onPhoto },
}));
