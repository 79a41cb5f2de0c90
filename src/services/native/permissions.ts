import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';
import { mediaLocationPermission } from './media-location-permission';
import { createNotificationChannel } from './notifications';

interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

type PermissionCall = () => Promise<PermissionResponse>;

function convertResponse({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function createPermission(getResponse: PermissionCall, request: PermissionCall): Permission {
  return {
    getStatus: () => getResponse().then(convertResponse),
    request: () => request().then(convertResponse),
  };
}

/** Android 13 shows no prompt until a channel exists. */
async function requestNotifications(): Promise<PermissionResponse> {
  await createNotificationChannel('Daytile');
  return Notifications.requestPermissionsAsync();
}

const PERMISSION_BY_NAME: Record<PermissionName, Permission> = {
  camera: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  microphone: createPermission(
    Camera.getMicrophonePermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
  ),
  photos:
    Platform.OS === 'android'
      ? mediaLocationPermission
      : createPermission(
          ImagePicker.getMediaLibraryPermissionsAsync,
          ImagePicker.requestMediaLibraryPermissionsAsync,
        ),
  location: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  notifications: createPermission(Notifications.getPermissionsAsync, requestNotifications),
};

export const permissions: Permissions = {
  getStatus: (name) => PERMISSION_BY_NAME[name].getStatus(),
  request: (name) => PERMISSION_BY_NAME[name].request(),
  openSettings,
};
