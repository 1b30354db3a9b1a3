import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

import { createStyles, radii } from '../theme';

interface PhotoProps {
  url: string | null | undefined;
  /** Omit for a decorative photo. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

/** A cached remote photo with rounded corners, over a neutral fill while it loads. */
export function Photo({ url, label, style }: PhotoProps) {
  const styles = useStyles();

  return (
    <Image
      source={url}
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      transition={150}
      style={[styles.photo, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { borderRadius: radii.photo, backgroundColor: colors.divider },
}));
