import * as Location from 'expo-location';

import type { Coordinate } from './map/types';

export type DevicePositionFailure = 'denied' | 'unavailable';

const POSITION_TIMEOUT_MS = 15_000;

/** Rounds to about 100 m, which is enough for a search and does not identify a home. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Reads the phone's position. With `canPrompt` false, it never shows a system dialog. */
export async function getDevicePosition({
  canPrompt,
}: {
  canPrompt: boolean;
}): Promise<Coordinate | DevicePositionFailure> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await (canPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) {
      return 'denied';
    }
    // getCurrentPositionAsync has no timeout, and can wait indefinitely indoors.
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: canPrompt }),
      new Promise<null>((resolve) => {
        timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      }),
    ]);
    return position
      ? {
          lat: roundDegrees(position.coords.latitude),
          lng: roundDegrees(position.coords.longitude),
        }
      : 'unavailable';
  } catch {
    // expo-location rejects when location services are switched off.
    return 'unavailable';
  } finally {
    clearTimeout(timeoutId);
  }
}
