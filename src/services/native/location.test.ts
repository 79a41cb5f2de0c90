import * as ExpoLocation from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

const native = jest.mocked(ExpoLocation);
const FIX = { coords: { latitude: 37.5665, longitude: 126.978 } } as ExpoLocation.LocationObject;

function setPermission(granted: boolean): void {
  const response = { granted } as ExpoLocation.LocationPermissionResponse;
  native.getForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(true);
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  native.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test('returns the current position', async () => {
  expect(await location.getCoordinates()).toEqual({ lat: 37.5665, lng: 126.978 });
});

test('returns null without permission', async () => {
  setPermission(false);

  expect(await location.getCoordinates()).toBeNull();
});

test('returns null when location services are off', async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error('location services are disabled'));

  expect(await location.getCoordinates()).toBeNull();
});

test('returns null when no fix arrives', async () => {
  native.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const coordinates = location.getCoordinates();
  await jest.runAllTimersAsync();

  expect(await coordinates).toBeNull();
});
