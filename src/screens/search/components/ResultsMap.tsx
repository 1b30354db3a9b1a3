import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryNotice } from '../../../components/QueryNotice';
import { useServices } from '../../../contexts/ServicesContext';
import { createStyles, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatCappedNumber } from '../filterLabels';
import { useResultsMap } from '../useResultsMap';
import type { SearchState } from '../useSearchState';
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
  const styles = useStyles();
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
        <View style={styles.controls}>
          <Button
            compact
            variant="secondary"
            icon="format-list-bulleted"
            label={joinDetails('List', resultCount && formatCappedNumber(resultCount))}
            onPress={onShowList}
            style={styles.listButton}
          />
          <IconButton icon="crosshairs-gps" label="Recenter map" onPress={map.recenterMap} />
        </View>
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

const useStyles = createStyles(({ shadow }) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  emptyCard: { flexShrink: 1 },
  listButton: { borderWidth: 0, borderRadius: radii.pill, boxShadow: shadow },
}));
