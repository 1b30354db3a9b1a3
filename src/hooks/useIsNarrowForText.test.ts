import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowForText } from './useIsNarrowForText';

test.each([
  [320, 1, false],
  [390, 1.3, false],
  [320, 1.3, true],
  [430, 2, true],
])('a width of %i at a text scale of %d is narrow: %p', (width, fontScale, isNarrow) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  const { result } = renderHook(useIsNarrowForText);

  expect(result.current).toBe(isNarrow);
});
