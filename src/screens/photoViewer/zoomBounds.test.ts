import { clampOffset, computeFittedSize } from './zoomBounds';

test('a landscape photo is fitted to the page’s width', () => {
  const size = computeFittedSize({ width: 1600, height: 1200 }, { width: 400, height: 800 });

  expect(size).toEqual({ width: 400, height: 300 });
});

test('a photo that is shorter than the page stays centred', () => {
  expect(clampOffset(500, 750, 800)).toBe(0);
});

test.each([
  [1000, 350],
  [-1000, -350],
  [100, 100],
])('an offset of %d on a photo that overflows by 700 becomes %d', (offset, expectedOffset) => {
  expect(clampOffset(offset, 1500, 800)).toBe(expectedOffset);
});
