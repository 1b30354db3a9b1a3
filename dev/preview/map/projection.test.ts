import { fitRegion, projectCoordinate, unprojectPoint } from './projection';

const size = { width: 400, height: 800 };
const region = { lat: 0, lng: 10, latDelta: 4, lngDelta: 2 };

test('a square region grows taller to fill a portrait view', () => {
  expect(fitRegion({ ...region, latDelta: 2 }, size)).toEqual(region);
});

test('the north-east corner projects to the top right', () => {
  expect(projectCoordinate({ lat: 2, lng: 11 }, region, size)).toEqual({ x: 400, y: 0 });
});

test('the bottom left point is the south-west corner', () => {
  expect(unprojectPoint({ x: 0, y: 800 }, region, size)).toEqual({ lat: -2, lng: 9 });
});
