import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { GoogleMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ children, ref }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return children;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: 'Circle',
    Marker: 'Marker',
    PROVIDER_GOOGLE: 'google',
  };
});

const region = { lat: 40, lng: -80, latDelta: 2, lngDelta: 4 };
const nativeRegion = { latitude: 40, longitude: -80, latitudeDelta: 2, longitudeDelta: 4 };
const marker = {
  key: 'zoo',
  lat: 40.5,
  lng: -80.5,
  accessibilityLabel: 'Zoo',
  children: <Text>$12</Text>,
};

function createMap(props) {
  return <GoogleMapView accessibilityLabel="Map" initialRegion={region} markers={[]} {...props} />;
}

async function renderMap(props = {}) {
  render(createMap(props), { wrapper: ThemeProvider });
  await act(async () => {});
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => jest.useFakeTimers());

test("the map is Google's and starts at the initial region", async () => {
  const map = await renderMap();

  expect(map.props).toMatchObject({ provider: 'google', initialRegion: nativeRegion });
});

test('a region change is reported with its bounds', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });

  fireEvent(map, 'regionChangeComplete', nativeRegion, { isGesture: true });

  const bounds = { north: 41, south: 39, east: -78, west: -82 };
  expect(onRegionChange).toHaveBeenCalledWith({ region, bounds, isGesture: true });
});

test('a negative longitude span is read as crossing the antimeridian', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });

  fireEvent(
    map,
    'regionChangeComplete',
    { ...nativeRegion, longitude: 179, longitudeDelta: -356 },
    {},
  );

  expect(onRegionChange.mock.calls[0][0].bounds).toMatchObject({ west: 177, east: -179 });
});

test('a pan counts as a gesture when the provider does not say so', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });

  fireEvent(map, 'panDrag');
  fireEvent(map, 'regionChangeComplete', nativeRegion, {});

  expect(onRegionChange.mock.calls[0][0].isGesture).toBe(true);
});

test('animateToRegion moves the native map', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.animateToRegion(region);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(nativeRegion);
});

test('a press on the map reports its coordinate', async () => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a press on the label of a point of interest reports its coordinate', async () => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  fireEvent(map, 'poiClick', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a press on a marker is not reported as a press on the map', async () => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  fireEvent(map, 'press', {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a marker calls its own handler', async () => {
  const onPress = jest.fn();
  await renderMap({ markers: [{ ...marker, onPress }] });

  fireEvent.press(screen.getByLabelText('Zoo'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a marker stops tracking view changes once it has drawn', async () => {
  await renderMap({ markers: [marker] });

  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test('selecting a marker redraws it', async () => {
  await renderMap({ markers: [marker] });
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMap({ markers: [{ ...marker, isSelected: true }] }));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
});

test("the circle's radius is converted to metres", async () => {
  await renderMap({ circle: { lat: 40, lng: -80, radiusKm: 5 } });

  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(5000);
});
