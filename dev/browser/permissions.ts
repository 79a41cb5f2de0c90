import { permissions as nativePermissions } from '@/services/native/permissions';
import type { Permissions, PermissionStatus } from '@/services/permissions';

const NOTIFICATION_STATUS_KEY = 'dev.notification-permission';

function getNotificationStatus(): PermissionStatus {
  return (localStorage.getItem(NOTIFICATION_STATUS_KEY) ?? 'undetermined') as PermissionStatus;
}

/** A headless browser always denies notifications, so that status lives in `localStorage`. */
export const permissions: Permissions = {
  getStatus: async (name) =>
    name === 'notifications' ? getNotificationStatus() : nativePermissions.getStatus(name),
  async request(name) {
    if (name !== 'notifications') return nativePermissions.request(name);
    if (getNotificationStatus() !== 'blocked') {
      localStorage.setItem(NOTIFICATION_STATUS_KEY, 'granted');
    }
    return getNotificationStatus();
  },
  openSettings: async () => window.alert('Change this site’s permissions in the address bar.'),
};
