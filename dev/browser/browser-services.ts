import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@daytile/domain/clock';

import { appState } from '@/services/native/app-state';
import { cryptography } from '@/services/native/cryptography';
import { documentPicker } from '@/services/native/document-picker';
import { canDecodeImage, encodeJpeg } from '@/services/native/image-processing';
import { location } from '@/services/native/location';
import { createNetwork } from '@/services/native/network';
import { clipboard, viewSnapshot } from '@/services/native/sharing';
import type { Services } from '@/services/services';

import { fakeMaps } from '../../test/fakes/maps/fake-maps';
import { getDevApiUrl } from '../api-url';
import { devAuthBrowser } from '../auth-browser';
import { BILLING_OUTCOMES, type BillingOutcome, createFakeBilling } from '../fake-billing';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDatePicker } from './BrowserDatePicker';
import { fileTransfer, loadMediaFiles, openFile } from './files';
import { gallery } from './gallery';
import { installation } from './installation';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { storage } from './storage';
import { extractPoster } from './video-frames';

async function selectBillingOutcome(): Promise<BillingOutcome> {
  const answer =
    globalThis.DAYTILE_BILLING_OUTCOME ??
    window.prompt(`Fake store outcome: ${BILLING_OUTCOMES.join(', ')}`, 'success');
  return BILLING_OUTCOMES.find((outcome) => outcome === answer) ?? 'cancel';
}

export async function createBrowserServices(): Promise<Services> {
  const apiUrl = globalThis.DAYTILE_API_URL ?? getDevApiUrl();
  return {
    apiUrl,
    fetch: window.fetch.bind(window),
    clock: systemClock,
    cryptography,
    installation,
    storage,
    secureStorage: AsyncStorage,
    network: createNetwork(apiUrl),
    appState,
    backgroundTask: { register: async () => undefined },
    mediaFiles: await loadMediaFiles(),
    clearCaches: async () => undefined,
    fileTransfer,
    documentPicker,
    gallery,
    mediaProcessor: {
      canDecodeImage,
      encodeJpeg,
      extractPoster,
      compressVideo: async (videoUri) => videoUri,
      openFile,
    },
    location,
    permissions,
    notifications,
    authBrowser: devAuthBrowser,
    sharing,
    clipboard,
    viewSnapshot,
    haptics: { play: () => undefined },
    appearance: { setTheme: () => undefined },
    billing: createFakeBilling({ storage, clock: systemClock, cryptography }, selectBillingOutcome),
    crashReporter: { reportError: console.error },
    maps: { ...fakeMaps, isAvailable: globalThis.DAYTILE_IS_MAP_AVAILABLE ?? true },
    CameraView: BrowserCameraView,
    DatePicker: BrowserDatePicker,
  };
}
