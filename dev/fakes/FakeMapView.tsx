import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { getRegionBounds } from '../../src/services/map/region';
import type { MapViewProps } from '../../src/services/map/types';
import { FakeMapMarker } from './FakeMapMarker';

/** For component tests: lists every marker and reports each region without needing a layout. */
export function FakeMapView({
  accessibilityLabel,
  initialRegion,
  markers,
  onRegionChange,
  ref,
}: MapViewProps) {
  const [region, setRegion] = useState(initialRegion);
  const reportRegion = useEffectEvent(() =>
    onRegionChange?.({ region, bounds: getRegionBounds(region), isGesture: false }),
  );

  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);
  useEffect(() => {
    reportRegion();
  }, [region]);

  return (
    <View accessibilityLabel={accessibilityLabel}>
      {markers.map((marker) => (
        <FakeMapMarker key={marker.key} marker={marker} />
      ))}
    </View>
  );
}
