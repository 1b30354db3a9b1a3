import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { LargeTitle } from '../../../components/LargeTitle';
import { LocationField } from '../../../components/LocationField';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { PermissionHelp } from '../../../components/PermissionHelp';
import type { SearchLocation } from '../../../contexts/SearchLocationContext';
import { useLocateDevice } from '../../../hooks/useDeviceLocation';
import type { DevicePositionFailure } from '../../../services/devicePosition';
import { spacing } from '../../../theme';

interface LocationFormProps {
  onSelect: (location: SearchLocation) => void;
  /** Why an earlier attempt to read the phone's position failed. */
  initialFailure?: DevicePositionFailure;
  autoFocus?: boolean;
}

export function LocationForm({ onSelect, initialFailure, autoFocus }: LocationFormProps) {
  const [failure, setFailure] = useState(initialFailure);
  const { locate, isLocating } = useLocateDevice(onSelect);

  return (
    <View style={styles.form}>
      <LargeTitle overline="Near home or on a trip" title="Where should we look?" />
      <OfflineNotice message="Looking up a new place needs a connection." />
      <LocationField autoFocus={autoFocus} onSelect={onSelect} />
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        variant="tinted"
        loading={isLocating}
        onPress={() => locate(setFailure)}
      />
      {failure === 'denied' && (
        <PermissionHelp
          icon="map-marker-off-outline"
          title="Location is off"
          message="Type a ZIP code or city, or allow Puddlehop to use your location in Settings."
        />
      )}
      {failure === 'unavailable' && (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          title="We couldn’t find you"
          message="Check that location services are on, or type a ZIP code or city."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingVertical: spacing.xs },
});
