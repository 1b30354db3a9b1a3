import type { ActivityCard, ActivityCluster } from '../../api';
import { getRegionForRadius } from '../../services/map/region';
import type { Coordinate, MapRegion } from '../../services/map/types';

const FRAMED_RESULT_COUNT = 10;
const MIN_FRAME_RADIUS_KM = 1;
const FRAME_MARGIN = 1.2;
const CLUSTER_MARGIN = 1.8;
const MIN_SPAN_DEGREES = 0.002;

/** A region around `center` that shows the first results, or undefined if there are none. */
export function getResultsRegion(
  center: Coordinate,
  results: ActivityCard[],
): MapRegion | undefined {
  if (results.length === 0) {
    return undefined;
  }
  const distancesKm = results
    .slice(0, FRAMED_RESULT_COUNT)
    .map(({ distanceKm }) => distanceKm ?? 0);
  return getRegionForRadius(center, Math.max(MIN_FRAME_RADIUS_KM, ...distancesKm) * FRAME_MARGIN);
}

/** The cluster's bounds with a margin, and at most half of `currentRegion` so that it zooms in. */
export function getClusterRegion(
  { bounds: { north, south, east, west } }: Pick<ActivityCluster, 'bounds'>,
  currentRegion: MapRegion,
): MapRegion {
  return {
    lat: (north + south) / 2,
    lng: (east + west) / 2,
    latDelta: getZoomedSpan(north - south, currentRegion.latDelta),
    lngDelta: getZoomedSpan(east - west, currentRegion.lngDelta),
  };
}

/** `currentRegion` moved south or north until `marker` is a third of the way from its top. */
export function getSelectionRegion(marker: Coordinate, currentRegion: MapRegion): MapRegion {
  return { ...currentRegion, lat: marker.lat - currentRegion.latDelta / 6 };
}

function getZoomedSpan(clusterSpan: number, currentSpan: number): number {
  // The lower limit keeps the span above zero when the activities share a latitude or longitude.
  return Math.min(Math.max(clusterSpan * CLUSTER_MARGIN, MIN_SPAN_DEGREES), currentSpan / 2);
}
