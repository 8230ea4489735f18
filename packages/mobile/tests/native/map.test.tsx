// The map adapter's camera, gestures and vehicle animation.
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { computeRegion } from '../../src/native/map/camera';
import { NativeMap } from '../../src/native/map/NativeMap';
import type { MapCamera } from '../../src/services/device';

const mockAnimateToRegion = jest.fn();
const mockAnimateMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    default: jest.fn(function MapViewMock({ ref, children }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return children;
    }),
    Marker: function MarkerMock({ ref }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateMarkerToCoordinate: mockAnimateMarker }));
      return null;
    },
  };
});

const CAMERA: MapCamera = { kind: 'center', center: { lat: 33.3, lng: 44.4 }, zoom: 15 };
const REGION = { latitude: 33.4, longitude: 44.5 };

function emitMapEvent(name: string, value?: object) {
  const [props] = (MapView as unknown as jest.Mock).mock.lastCall;
  act(() => props[name](value));
}

function renderReadyMap(props = {}) {
  const result = render(<NativeMap camera={CAMERA} isDark={false} {...props} />);
  emitMapEvent('onMapReady');
  mockAnimateToRegion.mockClear();
  return result;
}

function buildVehicleMap(lat: number, isFocused = true) {
  const markers = [{ id: 'van', kind: 'vehicle' as const, position: { lat, lng: 44.4 } }];
  return (
    <NavigationContext value={{ isFocused: () => isFocused } as never}>
      <NativeMap camera={CAMERA} isDark={false} markers={markers} />
    </NavigationContext>
  );
}

function renderVehicleMap(lat: number, isFocused = true) {
  render(buildVehicleMap(lat, isFocused));
  emitMapEvent('onMapReady');
}

function getMarkerLatitude(): number {
  return screen.UNSAFE_getByType(Marker).props.coordinate.latitude;
}

beforeEach(() => mockAnimateMarker.mockClear());
afterEach(() => jest.restoreAllMocks());

test('a fitted region contains every point', () => {
  const point = fc.record({
    lat: fc.double({ min: 29, max: 38, noNaN: true }),
    lng: fc.double({ min: 38, max: 49, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points => {
      const region = computeRegion({ kind: 'fit', points }, 390)!;
      return points.every(
        ({ lat, lng }) =>
          Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
          Math.abs(lng - region.longitude) < region.longitudeDelta / 2,
      );
    }),
    { seed: 1 },
  );
});

test('an equal camera does not move the map', () => {
  renderReadyMap().rerender(<NativeMap camera={{ ...CAMERA }} isDark={false} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a new revision moves the map back', () => {
  renderReadyMap().rerender(<NativeMap camera={{ ...CAMERA, revision: 1 }} isDark={false} />);
  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 33.3, longitude: 44.4 });
});

test('only a gesture reports a new center', () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });
  emitMapEvent('onRegionChangeComplete', REGION);
  emitMapEvent('onPanDrag');
  emitMapEvent('onRegionChangeComplete', REGION);
  expect(onCenterChange.mock.calls).toEqual([[{ lat: 33.4, lng: 44.5 }]]);
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  emitMapEvent('onPress', { nativeEvent: { action: 'marker-press', coordinate: REGION } });
  expect(onPress).not.toHaveBeenCalled();
});

test('a vehicle is animated to a new position', () => {
  renderVehicleMap(33.3);
  screen.rerender(buildVehicleMap(33.31));
  expect(mockAnimateMarker).toHaveBeenLastCalledWith({ latitude: 33.31, longitude: 44.4 }, 2000);
});

test('a vehicle is not animated during its mount', () => {
  renderVehicleMap(33.3);
  expect(mockAnimateMarker).not.toHaveBeenCalled();
});

test('a vehicle mounted on a covered Android screen moves without animation', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderVehicleMap(33.3, false);
  screen.rerender(buildVehicleMap(33.31, false));
  expect(mockAnimateMarker).not.toHaveBeenCalled();
  expect(getMarkerLatitude()).toBe(33.31);
});

test('a reattached map shows the vehicle at its latest position', () => {
  renderVehicleMap(33.3);
  screen.rerender(buildVehicleMap(33.31));
  emitMapEvent('onMapReady');
  expect(getMarkerLatitude()).toBe(33.31);
});

test('a reattached map applies the camera again', () => {
  renderReadyMap();
  emitMapEvent('onMapReady');
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('a reattached map keeps the region that the user chose', () => {
  renderReadyMap();
  emitMapEvent('onPanDrag');
  emitMapEvent('onMapReady');
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
