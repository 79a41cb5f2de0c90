import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import type { MapViewProps } from '../map';
import { createMaps } from './maps';

jest.mock('react-native-maps', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

function setHasGoogleMapsKey(hasGoogleMapsKey: boolean): void {
  Object.assign(Constants.expoConfig ?? {}, { extra: { hasGoogleMapsKey } });
}

function renderMap(props: Partial<MapViewProps>) {
  const { MapView } = createMaps();
  const region = { lat: 0, lng: 0, latDelta: 1, lngDelta: 1 };
  render(
    <MapView initialRegion={region} colorScheme="light" onRegionChange={jest.fn()} {...props}>
      {null}
    </MapView>,
  );
  return screen.UNSAFE_getByType(NativeMapView);
}

test('is available without a Google Maps key only on iOS', () => {
  setHasGoogleMapsKey(false);

  expect(createMaps().isAvailable).toBe(Platform.OS === 'ios');
});

test('is available with a Google Maps key', () => {
  setHasGoogleMapsKey(true);

  expect(createMaps().isAvailable).toBe(true);
});

test('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  const region = { latitude: -17, longitude: 179, latitudeDelta: 8, longitudeDelta: -350 };

  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', region);

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 179, latDelta: 8, lngDelta: 10 });
});

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});
