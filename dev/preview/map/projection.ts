import { wrapLongitude } from '../../../src/services/map/region';
import type { Coordinate, MapRegion } from '../../../src/services/map/types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Widens one span of `region` until it fills `size` without distortion, as a native map does. */
export function fitRegion(region: MapRegion, size: Size): MapRegion {
  const longitudeScale = Math.cos((region.lat * Math.PI) / 180);
  const latPerPixel = Math.max(
    region.latDelta / size.height,
    (region.lngDelta * longitudeScale) / size.width,
  );
  return {
    ...region,
    latDelta: latPerPixel * size.height,
    lngDelta: (latPerPixel * size.width) / longitudeScale,
  };
}

export function projectCoordinate({ lat, lng }: Coordinate, region: MapRegion, size: Size): Point {
  return {
    x: size.width * (0.5 + wrapLongitude(lng - region.lng) / region.lngDelta),
    y: size.height * (0.5 - (lat - region.lat) / region.latDelta),
  };
}

export function unprojectPoint({ x, y }: Point, region: MapRegion, size: Size): Coordinate {
  return {
    lat: region.lat - (y / size.height - 0.5) * region.latDelta,
    lng: wrapLongitude(region.lng + (x / size.width - 0.5) * region.lngDelta),
  };
}
