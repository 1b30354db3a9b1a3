import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, computeFittedSize, type Size } from './zoomBounds';

export interface ZoomOptions {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function useZoomGesture(options: ZoomOptions, photoSize: Size) {
  const { width, height, isZoomed, onZoomChange } = options;
  const fittedSize = computeFittedSize(photoSize, { width, height });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, offsetX, offsetY, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, fittedSize.width * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, fittedSize.height * scale.get(), height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), fittedSize.width * scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), fittedSize.height * scale.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
