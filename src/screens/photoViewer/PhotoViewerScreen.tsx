import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { darkColors } from '../../theme/colors';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photoUrls, photoIndex: initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const isZoomed = zoomedIndex === pageIndex;

  function showPage(index: number) {
    setZoomedIndex(null);
    listRef.current?.scrollToIndex({ index });
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={photoUrls}
        scrollEnabled={!isZoomed}
        initialScrollIndex={initialIndex}
        getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: url, index }) => (
          <ZoomablePhoto
            url={url}
            label={`Photo ${index + 1} of ${photoUrls.length}`}
            width={width}
            height={height}
            isZoomed={zoomedIndex === index}
            onZoomChange={(isNowZoomed) => setZoomedIndex(isNowZoomed ? index : null)}
          />
        )}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" label="Close photos" onPress={() => navigation.goBack()} />
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoomedIndex(isZoomed ? null : pageIndex)}
        />
      </View>
      {photoUrls.length > 1 && (
        <PageControls pageIndex={pageIndex} pageCount={photoUrls.length} onChange={showPage} />
      )}
    </View>
  );
}

interface PageControlsProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

function PageControls({ pageIndex, pageCount, onChange }: PageControlsProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        disabled={pageIndex <= 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="label" weight="semibold" color="onPhoto" style={styles.counter}>
        {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        disabled={pageIndex >= pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

// The viewer is dark in both themes.
const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  counter: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: darkColors.photoScrim,
  },
});
