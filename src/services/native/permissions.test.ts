import { type PermissionResponse, PermissionStatus } from 'expo';
import { Camera } from 'expo-camera';
import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { permissions } from './permissions';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
}));

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('reports %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  const granted = status === PermissionStatus.GRANTED;
  const response: PermissionResponse = { status, canAskAgain, granted, expires: 'never' };
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.getStatus('camera')).toBe(expected);
});

test('creates a channel for the notification prompt only on Android', async () => {
  await permissions.request('notifications');

  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
