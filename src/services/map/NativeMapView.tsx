import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Provider,
  type Region,
} from 'react-native-maps';

import { useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';
import { createMapStyle } from './createMapStyle';
import { NativeMapMarker } from './NativeMapMarker';
import { getRegionBounds } from './region';
import type { MapRegion, MapViewProps } from './types';

const mapStyles = { light: createMapStyle(mapColors.light), dark: createMapStyle(mapColors.dark) };

interface NativeMapViewProps extends MapViewProps {
  /** Defaults to the platform's own map. */
  provider?: Provider;
}

export function GoogleMapView(props: MapViewProps) {
  return <NativeMapView {...props} provider={PROVIDER_GOOGLE} />;
}

export function NativeMapView({
  accessibilityLabel,
  initialRegion,
  markers,
  circle,
  interactive = true,
  onRegionChange,
  onPress,
  provider,
  ref,
  style,
}: NativeMapViewProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  // Apple's map does not report whether a gesture caused a region change.
  const hasPannedRef = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region) => mapRef.current?.animateToRegion(convertToNativeRegion(region)),
    }),
    [],
  );

  function reportRegion(region: MapRegion, isGesture: boolean) {
    onRegionChange?.({ region, bounds: getRegionBounds(region), isGesture });
    hasPannedRef.current = false;
  }

  function reportPress({ latitude, longitude }: LatLng) {
    onPress?.({ lat: latitude, lng: longitude });
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') {
      reportPress(coordinate);
    }
  }

  return (
    <View pointerEvents={interactive ? 'auto' : 'none'} style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={mapStyles[scheme]}
        initialRegion={convertToNativeRegion(initialRegion)}
        liteMode={!interactive}
        moveOnMarkerPress={false}
        onMapReady={() => reportRegion(initialRegion, false)}
        onPanDrag={() => (hasPannedRef.current = true)}
        // Google's map sends a tap on the label of a park or school here, and not to onPress.
        onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
        onPress={handlePress}
        onRegionChangeComplete={(region, { isGesture }) =>
          reportRegion(convertFromNativeRegion(region), isGesture || hasPannedRef.current)
        }
        pitchEnabled={false}
        provider={provider}
        rotateEnabled={false}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        userInterfaceStyle={scheme}
      >
        {circle && (
          <Circle
            center={{ latitude: circle.lat, longitude: circle.lng }}
            fillColor={mapColors[scheme].circleFill}
            radius={circle.radiusKm * 1000}
            strokeColor={mapColors[scheme].circleStroke}
          />
        )}
        {markers.map((marker) => (
          // A new key remounts the marker, which redraws its bitmap.
          <NativeMapMarker
            key={[marker.key, marker.accessibilityLabel, marker.isSelected, scheme].join()}
            marker={marker}
          />
        ))}
      </MapView>
    </View>
  );
}

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Google's map reports a negative span when the view crosses the antimeridian.
    lngDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
