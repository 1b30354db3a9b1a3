import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from './types';

const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMapMarkerProps {
  marker: MapMarker;
}

export function NativeMapMarker({ marker }: NativeMapMarkerProps) {
  // A tracked marker is rasterised on every frame, so tracking stops once its content has drawn.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      onPress={() => marker.onPress?.()}
      tracksViewChanges={tracksViewChanges}
      zIndex={marker.isSelected ? 1 : 0}
    >
      {marker.children}
    </Marker>
  );
}
