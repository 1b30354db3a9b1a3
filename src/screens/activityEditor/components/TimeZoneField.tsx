import { useState } from 'react';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { PickerField } from '../../../components/form/PickerField';
import { LocationField } from '../../../components/LocationField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFindTimeZone, useNearestCity } from '../../../hooks/useActivityEditing';
import type { Coordinate } from '../../../services/map/types';

interface TimeZoneFieldProps {
  position: Coordinate;
  /** Null follows `position`. */
  value: string | null;
  error?: string;
  onChange: (timeZone: string | null) => void;
}

/** "America/New_York" as "New York time". */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}

export function TimeZoneField({ position, value, error, onChange }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const nearestZone = useNearestCity(position).data?.timeZone;
  const findMutation = useFindTimeZone();
  const timeZone = value ?? nearestZone;
  const suggestedZone = nearestZone === timeZone ? undefined : nearestZone;

  function selectTimeZone(selectedZone: string | null) {
    setIsOpen(false);
    onChange(selectedZone);
  }

  return (
    <>
      <PickerField
        label="Time zone"
        text={timeZone && formatTimeZone(timeZone)}
        placeholder="Same as the pin"
        hint={suggestedZone && `The pin is in ${formatTimeZone(suggestedZone)}.`}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Time zone" onClose={() => setIsOpen(false)}>
        <Text variant="label" color="textSecondary">
          Search for any city that keeps the same time as your venue. Sessions keep their clock
          times.
        </Text>
        <LocationField
          onSelect={(city) =>
            findMutation.mutate(city, { onSuccess: (zone) => selectTimeZone(zone) })
          }
        />
        <FormError error={findMutation.error} />
        {suggestedZone && (
          <Button
            label={`Use ${formatTimeZone(suggestedZone)}`}
            icon="map-marker-outline"
            variant="tinted"
            onPress={() => selectTimeZone(null)}
          />
        )}
      </Sheet>
    </>
  );
}
