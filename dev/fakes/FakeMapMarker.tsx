import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapMarker } from '../../src/services/map/types';

interface FakeMapMarkerProps {
  marker: MapMarker;
  style?: StyleProp<ViewStyle>;
}

export function FakeMapMarker({ marker, style }: FakeMapMarkerProps) {
  const { accessibilityLabel, children, onPress } = marker;

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {children}
    </Pressable>
  );
}
