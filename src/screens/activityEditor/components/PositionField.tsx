import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { LocationField } from '../../../components/LocationField';
import { MapPin } from '../../../components/MapPin';
import { SectionHeader } from '../../../components/SectionHeader';
import { useServices } from '../../../contexts/ServicesContext';
import { useNearestCity } from '../../../hooks/useActivityEditing';
import { getRegionForRadius } from '../../../services/map/region';
import type { Coordinate } from '../../../services/map/types';
import { radii } from '../../../theme';
import type { EditorProps } from '../useActivityEditor';

interface PinMapProps {
  position: Coordinate;
  onMove: (position: Coordinate) => void;
  onSearch: () => void;
}

const MAP_RADIUS_KM = 1;

/** Starts from a postal code or city, and is refined with a pin. */
export function PositionField({ editor }: EditorProps) {
  const { values, setValues, setFieldValue, getFieldError } = editor.form;
  const [isSearching, setIsSearching] = useState(false);

  function selectLocation({ lat, lng }: Coordinate) {
    setIsSearching(false);
    void setValues((current) => ({ ...current, position: { lat, lng }, timeZone: null }));
  }

  if (values.position && !isSearching) {
    return (
      <PinMap
        position={values.position}
        onMove={(position) => setFieldValue('position', position)}
        onSearch={() => setIsSearching(true)}
      />
    );
  }
  return (
    <Field
      label="Area"
      hint="Start with the area, then place the pin on a map."
      error={getFieldError('position')}
    >
      <LocationField
        autoFocus={isSearching || editor.view.focusedField === 'position'}
        onSelect={selectLocation}
      />
      {isSearching && (
        <Button
          label="Keep the current pin"
          variant="link"
          compact
          onPress={() => setIsSearching(false)}
        />
      )}
    </Field>
  );
}

function PinMap({ position, onMove, onSearch }: PinMapProps) {
  const { MapView } = useServices();
  const city = useNearestCity(position).data;

  return (
    <Field hint="Tap the map to move the pin to your entrance.">
      <SectionHeader
        title={city ? `Near ${city.label}` : 'On the map'}
        action={{ label: 'Change', accessibilityLabel: 'Change area', onPress: onSearch }}
      />
      <MapView
        accessibilityLabel="Map for placing the pin"
        initialRegion={getRegionForRadius(position, MAP_RADIUS_KM)}
        markers={[{ key: 'venue', ...position, accessibilityLabel: 'Venue', children: <MapPin /> }]}
        onPress={onMove}
        style={styles.map}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.photo },
});
