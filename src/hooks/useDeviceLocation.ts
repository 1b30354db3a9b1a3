import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { getNearestCity } from '../api';
import { type SearchLocation, useSearchLocation } from '../contexts/SearchLocationContext';
import { type DevicePositionFailure, getDevicePosition } from '../services/devicePosition';
import type { Coordinate } from '../services/map/types';
import { getDistanceKm } from '../utils/distance';

const MIN_MOVEMENT_KM = 1;

async function buildDeviceLocation(position: Coordinate): Promise<SearchLocation> {
  // The label is cosmetic, so a failed lookup must not discard the position.
  const { data: city } = await getNearestCity({ query: position });
  return { ...position, label: city?.label ?? 'My location', isDevicePosition: true };
}

/** Asks for the location permission and the position when `locate` is called. */
export function useLocateDevice(onLocated: (location: SearchLocation) => void) {
  const mutation = useMutation({
    mutationFn: async () => {
      const position = await getDevicePosition({ canPrompt: true });
      return typeof position === 'string' ? position : buildDeviceLocation(position);
    },
  });

  function locate(onFailure: (failure: DevicePositionFailure) => void) {
    mutation.mutate(undefined, {
      onSuccess: (result) => (typeof result === 'string' ? onFailure(result) : onLocated(result)),
    });
  }

  return { locate, isLocating: mutation.isPending };
}

/**
 * Moves a search centre that came from the phone along with it, on mount and on each return to the
 * foreground. Without the permission or a position, the saved centre stays.
 */
export function useFollowDevice(): void {
  const { location, setLocation } = useSearchLocation();
  const saveLocation = useEffectEvent(setLocation);

  useEffect(() => {
    if (!location.isDevicePosition) {
      return undefined;
    }
    let isCancelled = false;

    async function updateLocation() {
      const position = await getDevicePosition({ canPrompt: false });
      if (typeof position === 'string' || getDistanceKm(location, position) < MIN_MOVEMENT_KM) {
        return;
      }
      const deviceLocation = await buildDeviceLocation(position);
      if (!isCancelled) {
        saveLocation(deviceLocation);
      }
    }

    void updateLocation();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        void updateLocation();
      }
    });
    return () => {
      isCancelled = true;
      subscription.remove();
    };
  }, [location]);
}
