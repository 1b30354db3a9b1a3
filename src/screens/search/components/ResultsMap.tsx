import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../../components/Card';
import { QueryNotice } from '../../../components/QueryNotice';
import { useServices } from '../../../contexts/ServicesContext';
import { spacing } from '../../../theme';
import { useResultsMap } from '../useResultsMap';
import type { SearchState } from '../useSearchState';
import { MapControls } from './MapControls';
import { buildCenterMarker, buildClusterMarker } from './mapMarkers';
import { NoResults } from './NoResults';
import { SelectedActivities } from './SelectedActivities';

// Google's terms require its logo, in the map's bottom corner, to stay visible.
const MAP_LOGO_HEIGHT = 32;

interface ResultsMapProps {
  search: SearchState;
  onShowList: () => void;
}

/** Fills the screen, behind the search header. */
export function ResultsMap({ search, onShowList }: ResultsMapProps) {
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const { mapRef, clustersQuery, selectedActivityIds, ...map } = useResultsMap(search);
  const resultCount = search.countQuery.data;
  const clusterMarkers = (clustersQuery.data?.items ?? []).map((cluster) =>
    buildClusterMarker(cluster, selectedActivityIds, () => map.openCluster(cluster)),
  );

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of results"
        initialRegion={map.homeRegion}
        markers={[buildCenterMarker(search.area), ...clusterMarkers]}
        onRegionChange={({ region }) => map.setVisibleRegion(region)}
        onPress={() => {
          Keyboard.dismiss();
          map.clearSelection();
        }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { paddingBottom: insets.bottom + MAP_LOGO_HEIGHT }]}>
        <QueryNotice
          query={clustersQuery}
          offlineMessage="The map will update when you’re connected again."
        />
        <MapControls
          resultCount={resultCount}
          isLoading={clustersQuery.isFetching && !clustersQuery.data}
          onShowList={onShowList}
          onRecenter={map.recenterMap}
        />
        {selectedActivityIds.length > 0 && (
          <SelectedActivities
            key={selectedActivityIds.join()}
            activityIds={selectedActivityIds}
            criteria={search.criteria}
          />
        )}
        {resultCount?.count === 0 && (
          <Card style={styles.emptyCard}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <NoResults search={search} compact />
            </ScrollView>
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  emptyCard: { flexShrink: 1 },
});
