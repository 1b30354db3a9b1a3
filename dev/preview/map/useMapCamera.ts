import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { getRegionBounds } from '../../../src/services/map/region';
import type { MapRegion, MapViewProps } from '../../../src/services/map/types';
import { fitRegion, unprojectPoint, type Point, type Size } from './projection';

const ZERO_OFFSET: Point = { x: 0, y: 0 };

interface MapCamera {
  region: MapRegion;
  /** Shows the map displaced by `offset` pixels, without reporting a region. */
  updateDrag: (offset: Point) => void;
  endDrag: (offset: Point) => void;
  scaleRegion: (factor: number) => void;
}

export function useMapCamera(
  { initialRegion, onRegionChange, ref }: MapViewProps,
  size: Size,
): MapCamera {
  const [camera, setCamera] = useState({ region: initialRegion, isGesture: false });
  const [dragOffset, setDragOffset] = useState(ZERO_OFFSET);
  const restingRegion = fitRegion(camera.region, size);

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.({ ...camera, region: restingRegion, bounds: getRegionBounds(restingRegion) }),
  );
  useEffect(() => {
    reportRegion();
  }, [camera, size.width, size.height]);
  useImperativeHandle(
    ref,
    () => ({ animateToRegion: (region) => setCamera({ region, isGesture: false }) }),
    [],
  );

  function getDraggedRegion(offset: Point): MapRegion {
    const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
    return { ...restingRegion, ...unprojectPoint(center, restingRegion, size) };
  }

  return {
    region: getDraggedRegion(dragOffset),
    updateDrag: setDragOffset,
    endDrag: (offset) => {
      setDragOffset(ZERO_OFFSET);
      setCamera({ region: getDraggedRegion(offset), isGesture: true });
    },
    scaleRegion: (factor) => {
      const latDelta = restingRegion.latDelta * factor;
      const lngDelta = restingRegion.lngDelta * factor;
      setCamera({ region: { ...restingRegion, latDelta, lngDelta }, isGesture: true });
    },
  };
}
