import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageStyle } from 'expo-image';
import { useEffect, useState } from 'react';
import type { StyleProp } from 'react-native';

import { createStyles, radii } from '../theme';

interface PhotoProps {
  url: string | null | undefined;
  /** A smaller copy, shown until `url` has loaded. */
  placeholderUrl?: string;
  /** Omit for a decorative photo. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

/** A cached remote photo with rounded corners, over a neutral fill while it loads. */
export function Photo({ url, placeholderUrl, label, style }: PhotoProps) {
  const styles = useStyles();
  const { retryCount, onError } = useRetryOnReconnect();

  return (
    <Image
      key={retryCount}
      source={url}
      placeholder={placeholderUrl}
      placeholderContentFit="cover"
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      transition={150}
      onError={onError}
      style={[styles.photo, style]}
    />
  );
}

/** Increments `retryCount` on reconnecting after an error, because Image never retries a source. */
function useRetryOnReconnect() {
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) {
        setHasFailed(false);
        setRetryCount((count) => count + 1);
      }
    });
  }, [hasFailed]);

  return { retryCount, onError: () => setHasFailed(true) };
}

const useStyles = createStyles(({ colors }) => ({
  photo: { borderRadius: radii.photo, backgroundColor: colors.divider },
}));
