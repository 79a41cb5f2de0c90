export type PermissionName = 'camera' | 'microphone' | 'photos' | 'location' | 'notifications';

/** `denied` can be requested again; `blocked` changes only in the system's Settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
