import { useWindowDimensions } from 'react-native';

/** In points at the default text size. A 320-point phone passes it at about 115%. */
const MIN_WIDTH_FOR_COLUMNS = 280;

/** True when the text size is so large that texts side by side would break inside words. */
export function useIsNarrowForText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
