import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '../../../components/Field';
import { SelectField } from '../../../components/form/SelectField';
import { LocationField } from '../../../components/LocationField';
import { MapPin } from '../../../components/MapPin';
import { SectionHeader } from '../../../components/SectionHeader';
import { useServices } from '../../../contexts/ServicesContext';
import type { Form } from '../../../hooks/useForm';
import { getRegionForRadius } from '../../../services/map/region';
import type { MapCircle } from '../../../services/map/types';
import { radii } from '../../../theme';
import { getDistanceUnit } from '../../../utils/distance';
import type { ListValues, Region } from './curationForm';
import { formatRadius } from './curationTexts';

interface RegionFieldsProps {
  form: Form<ListValues>;
}

/** In the phone's distance unit. */
const RADIUS_STEPS = [2, 5, 10, 15, 25, 50, 100, 300];
const MAP_MARGIN_RATIO = 1.15;

function buildRadiusOptions(currentRadiusKm: number) {
  const stepsKm = RADIUS_STEPS.map((step) => Math.round(step * getDistanceUnit().kilometres));
  return [...new Set([...stepsKm, currentRadiusKm])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatRadius(value) }));
}

export function RegionFields({ form }: RegionFieldsProps) {
  const { region, radiusKm } = form.values;
  const [isChanging, setIsChanging] = useState(false);

  function selectRegion({ lat, lng, label }: Region) {
    setIsChanging(false);
    void form.setFieldValue('region', { lat, lng, label });
  }

  return (
    <>
      <SectionHeader
        title={region ? `Around ${region.label}` : 'Where it shows'}
        action={
          region
            ? {
                label: isChanging ? 'Keep' : 'Change',
                accessibilityLabel: isChanging ? 'Keep region' : 'Change region',
                onPress: () => setIsChanging(!isChanging),
              }
            : undefined
        }
      />
      {region && !isChanging ? (
        <RegionMap lat={region.lat} lng={region.lng} radiusKm={radiusKm} />
      ) : (
        <Field error={form.getFieldError('region')}>
          <LocationField autoFocus={isChanging} onSelect={selectRegion} />
        </Field>
      )}
      <SelectField
        label="Radius"
        hint="Families who search inside this circle see the list."
        options={buildRadiusOptions(radiusKm)}
        value={radiusKm}
        onChange={(value) => form.setFieldValue('radiusKm', value)}
      />
    </>
  );
}

function RegionMap({ lat, lng, radiusKm }: MapCircle) {
  const { MapView } = useServices();

  return (
    <MapView
      // The map reads `initialRegion` on mount only.
      key={radiusKm}
      accessibilityLabel="Map of the list’s region"
      interactive={false}
      initialRegion={getRegionForRadius({ lat, lng }, radiusKm * MAP_MARGIN_RATIO)}
      circle={{ lat, lng, radiusKm }}
      markers={[{ key: 'center', lat, lng, accessibilityLabel: 'Center', children: <MapPin /> }]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 168, borderRadius: radii.photo },
});
