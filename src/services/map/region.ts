import type { Coordinate, MapBounds, MapRegion } from './types';

const KM_PER_LATITUDE_DEGREE = 111.195;

/** Returns the smallest region that contains the circle of `radiusKm` around `center`. */
export function getRegionForRadius(center: Coordinate, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  const lngDelta = Math.min(latDelta / Math.cos((center.lat * Math.PI) / 180), 360);
  return { lat: center.lat, lng: center.lng, latDelta, lngDelta };
}

export function getRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion): MapBounds {
  const spansAllLongitudes = lngDelta >= 360;
  return {
    north: Math.min(lat + latDelta / 2, 90),
    south: Math.max(lat - latDelta / 2, -90),
    east: spansAllLongitudes ? 180 : wrapLongitude(lng + lngDelta / 2),
    west: spansAllLongitudes ? -180 : wrapLongitude(lng - lngDelta / 2),
  };
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}
