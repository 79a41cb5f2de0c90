import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@daytile/domain/clock';

import type { MediaProcessor } from '../media-processor';
import type { Services } from '../services';
import { appState } from './app-state';
import { appearance } from './appearance';
import { authBrowser } from './auth-browser';
import { backgroundTask } from './background-task';
import { clearCaches } from './caches';
import { createCrashReporter } from './crash-reporter';
import { cryptography } from './cryptography';
import { documentPicker } from './document-picker';
import { openFile } from './file-reader';
import { fileTransfer } from './file-transfer';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { canDecodeImage, encodeJpeg } from './image-processing';
import { installation } from './installation';
import { location } from './location';
import { createMaps } from './maps';
import { createMediaFiles } from './media-files';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { createSecureStorage } from './secure-storage';
import { clipboard, sharing, viewSnapshot } from './sharing';
import { unavailableBilling } from './unavailable-billing';
import { extractPoster } from './video-poster';

interface NativeServicesOptions {
  apiUrl: string;
  sentryDsn?: string;
  /** A parameter because its library throws on import where the native module is not linked. */
  compressVideo: MediaProcessor['compressVideo'];
}

export function createNativeServices({
  apiUrl,
  sentryDsn,
  compressVideo,
}: NativeServicesOptions): Services {
  return {
    crashReporter: createCrashReporter(sentryDsn),
    apiUrl,
    fetch,
    clock: systemClock,
    cryptography,
    installation,
    storage: AsyncStorage,
    secureStorage: createSecureStorage(AsyncStorage),
    network: createNetwork(apiUrl),
    appState,
    backgroundTask,
    mediaFiles: createMediaFiles(),
    clearCaches,
    fileTransfer,
    documentPicker,
    gallery,
    mediaProcessor: { canDecodeImage, encodeJpeg, extractPoster, compressVideo, openFile },
    location,
    permissions,
    notifications,
    authBrowser,
    sharing,
    clipboard,
    viewSnapshot,
    haptics,
    appearance,
    billing: unavailableBilling,
    maps: createMaps(),
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
  };
}
