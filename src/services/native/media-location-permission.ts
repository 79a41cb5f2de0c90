import { PermissionsAndroid, Platform } from 'react-native';

import type { PermissionStatus } from '../permissions';

const PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';
const FIRST_API_LEVEL_WITH_PERMISSION = 29;
const STATUS_BY_RESULT = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
} as const;

/** `check` answers only granted or not, so a refusal is known from the last request alone. */
let isBlocked = false;

function isPermissionRequired(): boolean {
  return Number(Platform.Version) >= FIRST_API_LEVEL_WITH_PERMISSION;
}

/** Android's picker needs no permission, but redacts a photo's GPS tags without this one. */
export const mediaLocationPermission = {
  async getStatus(): Promise<PermissionStatus> {
    const isGranted = !isPermissionRequired() || (await PermissionsAndroid.check(PERMISSION));
    if (isGranted) return 'granted';
    return isBlocked ? 'blocked' : 'undetermined';
  },
  async request(): Promise<PermissionStatus> {
    if (!isPermissionRequired()) return 'granted';
    const status = STATUS_BY_RESULT[await PermissionsAndroid.request(PERMISSION)];
    isBlocked = status === 'blocked';
    return status;
  },
};
