import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** A centre and the smallest span around it, in degrees, that the map shows. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapRegionChange {
  region: MapRegion;
  bounds: MapBounds;
  /** True when the user moved the map; false for the first layout and `animateToRegion`. */
  isGesture: boolean;
}

/**
 * The phone draws `children` as a bitmap centred on the coordinate, so they cannot handle touches.
 * It is redrawn when `accessibilityLabel`, `isSelected` or the colour scheme changes.
 */
export interface MapMarker extends Coordinate {
  key: string;
  accessibilityLabel: string;
  children: ReactNode;
  /** Draws the marker above the others. */
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapCircle extends Coordinate {
  radiusKm: number;
}

export interface MapViewHandle {
  animateToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** Read on mount only; `ref.animateToRegion` moves the map afterwards. */
  initialRegion: MapRegion;
  markers: MapMarker[];
  circle?: MapCircle;
  /** False for a small static map, which lets touches through to its parent. */
  interactive?: boolean;
  /** Called after the first layout and whenever the map comes to rest. */
  onRegionChange?: (change: MapRegionChange) => void;
  /** Called for a press on the map itself, not on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  ref?: Ref<MapViewHandle>;
  style?: StyleProp<ViewStyle>;
}
