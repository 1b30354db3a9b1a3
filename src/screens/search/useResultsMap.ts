import { useEffect, useMemo, useRef, useState } from 'react';

import type { ActivityCluster } from '../../api';
import { type SearchCriteria, useActivityClusters } from '../../hooks/useSearch';
import { getRegionBounds, getRegionForRadius } from '../../services/map/region';
import type { MapRegion, MapViewHandle } from '../../services/map/types';
import { getClusterRegion, getResultsRegion, getSelectionRegion } from './mapRegions';
import type { SearchState } from './useSearchState';

interface Selection {
  criteria: SearchCriteria;
  activityIds: string[];
}

/** The map's camera, the clusters in its viewport and the selected marker. */
export function useResultsMap({ area, criteria, firstPage }: SearchState) {
  const mapRef = useRef<MapViewHandle>(null);
  const resultsRegion = useMemo(
    () => getResultsRegion(area, firstPage?.items ?? []),
    [area, firstPage],
  );
  const homeRegion = resultsRegion ?? getRegionForRadius(area, area.radiusKm);
  const [visibleRegion, setVisibleRegion] = useState<MapRegion>();
  const [selection, setSelection] = useState<Selection>();
  const region = visibleRegion ?? homeRegion;
  const clustersQuery = useActivityClusters(criteria, getRegionBounds(region));
  const isMapReady = visibleRegion !== undefined;

  // Frames each search once; a background refetch must not undo the user's pan.
  const framedCriteriaRef = useRef<SearchCriteria>(null);
  useEffect(() => {
    if (isMapReady && resultsRegion && framedCriteriaRef.current !== criteria) {
      framedCriteriaRef.current = criteria;
      mapRef.current?.animateToRegion(resultsRegion);
    }
  }, [isMapReady, resultsRegion, criteria]);

  function openCluster(cluster: ActivityCluster) {
    if (cluster.activity || cluster.isSingleVenue) {
      setSelection({ criteria, activityIds: cluster.activityIds });
      // The cards cover the lower half of the map.
      if (cluster.lat < region.lat) {
        mapRef.current?.animateToRegion(getSelectionRegion(cluster, region));
      }
    } else {
      setSelection(undefined);
      mapRef.current?.animateToRegion(getClusterRegion(cluster, region));
    }
  }

  return {
    mapRef,
    homeRegion,
    clustersQuery,
    // A selection ends with the search in which it was made.
    selectedActivityIds: selection?.criteria === criteria ? selection.activityIds : [],
    setVisibleRegion,
    openCluster,
    clearSelection: () => setSelection(undefined),
    recenterMap: () => mapRef.current?.animateToRegion(homeRegion),
  };
}
