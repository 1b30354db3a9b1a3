import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../../src/theme';
import { getRegionForRadius } from '../../../src/services/map/region';
import type { Coordinate, MapViewProps } from '../../../src/services/map/types';
import { mapColors } from '../../../src/theme/mapColors';
import { FakeMapMarker } from '../../fakes/FakeMapMarker';
import { projectCoordinate, unprojectPoint, type Size } from './projection';
import { SchematicBackdrop } from './SchematicBackdrop';
import { useMapCamera } from './useMapCamera';

const WHEEL_ZOOM_FACTOR = 1.25;

interface SchematicMapContentProps extends MapViewProps {
  size: Size;
}

export function SchematicMapContent({ size, ...mapProps }: SchematicMapContentProps) {
  const { initialRegion, markers, circle, onPress } = mapProps;
  const colors = mapColors[useTheme().scheme];
  const { region, updateDrag, endDrag, scaleRegion } = useMapCamera(mapProps, size);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => updateDrag({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => endDrag({ x: event.translationX, y: event.translationY }));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onPress?.(unprojectPoint(event, region, size)));

  function getPositionStyle(coordinate: Coordinate) {
    const { x, y } = projectCoordinate(coordinate, region, size);
    const transform = `translate(${x}px, ${y}px) translate(-50%, -50%)`;
    return [styles.positioned, { transform }];
  }

  const circleDiameter =
    circle &&
    (getRegionForRadius(circle, circle.radiusKm).latDelta / region.latDelta) * size.height;

  return (
    <div onWheel={({ deltaY }) => scaleRegion(WHEEL_ZOOM_FACTOR ** Math.sign(deltaY))}>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View style={StyleSheet.absoluteFill}>
          <SchematicBackdrop
            colors={colors}
            origin={projectCoordinate(initialRegion, region, size)}
          />
          {circle && (
            <View
              style={[
                getPositionStyle(circle),
                styles.circle,
                {
                  width: circleDiameter,
                  backgroundColor: colors.circleFill,
                  borderColor: colors.circleStroke,
                },
              ]}
            />
          )}
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <FakeMapMarker
          key={marker.key}
          marker={marker}
          style={[getPositionStyle(marker), marker.isSelected && styles.selected]}
        />
      ))}
    </div>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute', left: 0, top: 0 },
  circle: { aspectRatio: 1, borderRadius: '50%', borderWidth: 1 },
  selected: { zIndex: 1 },
});
