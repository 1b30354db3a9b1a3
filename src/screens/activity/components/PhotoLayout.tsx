import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { createStyles, radii, spacing } from '../../../theme';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';
import { PhotoPager } from './PhotoPager';

interface PhotoLayoutProps extends PropsWithChildren {
  title: string;
  photoUrls: string[];
  thumbnailUrl?: string;
  aspectRatio?: number;
  /** Round buttons at the right of the header. */
  actions: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const PHOTO_ASPECT_RATIO = 1.2;
const MAX_PHOTO_HEIGHT = 420;

/** Edge-to-edge photos under a floating header, the children on a panel, and a pinned footer. */
export function PhotoLayout({
  title,
  photoUrls,
  thumbnailUrl,
  aspectRatio = PHOTO_ASPECT_RATIO,
  actions,
  footer,
  onRefresh,
  children,
}: PhotoLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const photoHeight = Math.min(width / aspectRatio, MAX_PHOTO_HEIGHT);
  const opaqueHeaderOffset = photoHeight - radii.card - insets.top - FLOATING_HEADER_HEIGHT;

  return (
    <View style={styles.screen}>
      <FloatingHeader title={title} isOpaque={isHeaderOpaque} actions={actions} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueHeaderOffset)
        }
      >
        <PhotoPager
          photoUrls={photoUrls}
          thumbnailUrl={thumbnailUrl}
          width={width}
          height={photoHeight}
        />
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.card,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
