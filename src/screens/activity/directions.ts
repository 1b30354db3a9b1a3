import { Platform } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Coordinate } from '../../services/map/types';

/** A link that the phone's own maps app opens as a route to the coordinate. */
function buildDirectionsUrl({ lat, lng }: Coordinate): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** Returns a function that opens a route to `venue` in the phone's own maps app. */
export function useOpenDirections(): (venue: Coordinate) => void {
  const openUrl = useOpenUrl();

  return (venue) => openUrl(buildDirectionsUrl(venue), 'We couldn’t open your maps app.');
}
