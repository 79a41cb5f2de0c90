import type { ComponentType } from 'react';

import type { Clock } from '@daytile/domain/clock';

import type { Appearance } from './appearance';
import type { AuthBrowser } from './auth-browser';
import type { Billing } from './billing';
import type { CameraViewProps } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { Cryptography } from './cryptography';
import type { DatePickerProps } from './date-picker';
import type { AppState, BackgroundTask, Installation, Network } from './device-state';
import type { DocumentPicker, FileTransfer, MediaFiles } from './files';
import type { Gallery } from './gallery';
import type { Haptics } from './haptics';
import type { Location } from './location';
import type { Maps } from './map';
import type { MediaProcessor } from './media-processor';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Clipboard, Sharing, ViewSnapshot } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Every device capability. An entry point creates them and passes them to `registerApp`. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  clock: Clock;
  cryptography: Cryptography;
  installation: Installation;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  appState: AppState;
  backgroundTask: BackgroundTask;
  mediaFiles: MediaFiles;
  /** Deletes cached images, downloads and temporary captures, but nothing in `mediaFiles`. */
  clearCaches(): Promise<void>;
  fileTransfer: FileTransfer;
  documentPicker: DocumentPicker;
  gallery: Gallery;
  mediaProcessor: MediaProcessor;
  location: Location;
  permissions: Permissions;
  notifications: Notifications;
  authBrowser: AuthBrowser;
  sharing: Sharing;
  clipboard: Clipboard;
  viewSnapshot: ViewSnapshot;
  haptics: Haptics;
  appearance: Appearance;
  billing: Billing;
  crashReporter: CrashReporter;
  maps: Maps;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
