import { PermissionsAndroid, Platform } from 'react-native';

import { mediaLocationPermission } from './media-location-permission';

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
});

test('stays blocked when the status is read again after a permanent refusal', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  await mediaLocationPermission.request();

  expect(await mediaLocationPermission.getStatus()).toBe('blocked');
});

test('is granted after the user allows a blocked permission in Settings', async () => {
  await mediaLocationPermission.request();

  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

  expect(await mediaLocationPermission.getStatus()).toBe('granted');
});
