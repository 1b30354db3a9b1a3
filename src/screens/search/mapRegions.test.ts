import { getRegionForRadius } from '../../services/map/region';
import { buildActivityCard } from '../../testing/builders';
import { getClusterRegion, getResultsRegion, getSelectionRegion } from './mapRegions';

const CENTER = { lat: 40, lng: -80 };
const CURRENT_REGION = { ...CENTER, latDelta: 1, lngDelta: 1 };

test('the results region contains the farthest of the first results', () => {
  const results = [8, 2].map((distanceKm) => buildActivityCard({ distanceKm }));

  const region = getResultsRegion(CENTER, results);

  expect(region?.latDelta).toBeGreaterThan(getRegionForRadius(CENTER, 8).latDelta);
});

test('a wide cluster still zooms in', () => {
  const bounds = { south: 40, north: 41, west: -81, east: -80 };

  const region = getClusterRegion({ bounds }, CURRENT_REGION);

  expect(region).toEqual({ lat: 40.5, lng: -80.5, latDelta: 0.5, lngDelta: 0.5 });
});

test('a cluster along one latitude gets a span above zero', () => {
  const bounds = { south: 40, north: 40, west: -80.1, east: -80 };

  const region = getClusterRegion({ bounds }, CURRENT_REGION);

  expect(region.latDelta).toBeGreaterThan(0);
});

test('a selected marker moves above the centre at the same zoom', () => {
  const region = getSelectionRegion({ lat: 39.6, lng: -80.2 }, CURRENT_REGION);

  expect(region.lat).toBeLessThan(39.6);
  expect(region.latDelta).toBe(CURRENT_REGION.latDelta);
});
