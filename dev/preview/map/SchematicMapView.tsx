import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/services/map/types';
import type { Size } from './projection';
import { SchematicMapContent } from './SchematicMapContent';

/** The preview's map: real markers over a fictional backdrop. Drag pans and the wheel zooms. */
export function SchematicMapView(props: MapViewProps) {
  const { accessibilityLabel, interactive = true, style } = props;
  const [size, setSize] = useState<Size>();

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that the navigator hides measures zero, and its map must keep its camera.
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
      style={[styles.container, !interactive && styles.static, style]}
    >
      {size && <SchematicMapContent {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', userSelect: 'none' },
  static: { pointerEvents: 'none' },
});
