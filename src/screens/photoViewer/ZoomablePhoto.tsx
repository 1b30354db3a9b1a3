import { Image, type ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface ZoomablePhotoProps extends ZoomOptions {
  url: string;
  label: string;
}

export function ZoomablePhoto({ url, label, ...zoomOptions }: ZoomablePhotoProps) {
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { width, height } = zoomOptions;
  const [photoSize, setPhotoSize] = useState({ width, height });
  const { gesture, zoomStyle } = useZoomGesture(zoomOptions, photoSize);

  function handleLoad({ source }: ImageLoadEventData) {
    setPhotoSize({ width: source.width, height: source.height });
    setStatus('loaded');
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, { width, height }]}>
        {status === 'loading' && <ActivityIndicator aria-label="Loading" color={colors.onPhoto} />}
        {status === 'failed' && <Text color="onPhoto">This photo didn’t load.</Text>}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={url}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={handleLoad}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
