import { getRegionBounds, getRegionForRadius } from './region';

test('bounds extend half of each span from the centre', () => {
  const bounds = getRegionBounds({ lat: 40, lng: -80, latDelta: 2, lngDelta: 4 });

  expect(bounds).toEqual({ north: 41, south: 39, east: -78, west: -82 });
});

test('bounds across the antimeridian keep longitudes in range', () => {
  const bounds = getRegionBounds({ lat: -17, lng: 179, latDelta: 2, lngDelta: 4 });

  expect(bounds).toMatchObject({ west: 177, east: -179 });
});

test('a region larger than the world yields the whole world', () => {
  const bounds = getRegionBounds({ lat: 10, lng: 20, latDelta: 220, lngDelta: 400 });

  expect(bounds).toEqual({ north: 90, south: -90, east: 180, west: -180 });
});

test('a radius spans twice as many longitudes as latitudes at 60 degrees north', () => {
  const region = getRegionForRadius({ lat: 60, lng: 10 }, 111.195);

  expect(region.latDelta).toBeCloseTo(2);
  expect(region.lngDelta).toBeCloseTo(4);
});
