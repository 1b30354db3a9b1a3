import { useWindowDimensions } from 'react-native';

/** In points at the default text size. A 320-point phone passes it at about 115%. */
const MIN_WIDTH_FOR_COLUMNS = 280;

/** Below it, a screen's title does not fit on one line beside its controls. */
export const MIN_WIDTH_FOR_TITLE_ROW = 360;

/** True when the width, at the current text size, is below `minWidth`: stack texts, or shrink them. */
export function useIsNarrowForText(minWidth = MIN_WIDTH_FOR_COLUMNS): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
