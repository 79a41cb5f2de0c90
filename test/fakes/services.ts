import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { systemClock } from '@daytile/domain/clock';

import type { Cryptography } from '@/services/cryptography';
import type { Network } from '@/services/device-state';
import type { FileReader, MediaFiles } from '@/services/files';
import type { MediaProcessor } from '@/services/media-processor';
import { postMultipart } from '@/services/multipart';
import { unavailableBilling } from '@/services/native/unavailable-billing';
import type { Services } from '@/services/services';

import { createMemoryStorage } from './memory-storage';

const cryptography: Cryptography = {
  createUuid: () => randomUUID(),
  createRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};

export function createMemoryFile(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    readBytes: async (start, end) => Uint8Array.from(bytes.subarray(start, end)),
  };
}

/** A fake file's content is its URI. */
const mediaProcessor: MediaProcessor = {
  canDecodeImage: async () => true,
  encodeJpeg: async (uri, { maxSidePx }) => ({
    uri: `${uri}.${maxSidePx}.jpg`,
    width: maxSidePx * 0.75,
    height: maxSidePx,
  }),
  extractPoster: async (uri) => `${uri}.poster.jpg`,
  compressVideo: async (uri, maxSidePx) => `${uri}.${maxSidePx}.mp4`,
  openFile: async (uri) => createMemoryFile(Buffer.from(uri)),
};

async function doNothing(): Promise<void> {}

export function createFakeNetwork(): Network & { setOnline(isOnline: boolean): void } {
  const { getState, setState, subscribe } = createStore(() => true);
  return { isOnline: getState, setOnline: setState, subscribe };
}

function createMemoryMediaFiles(): MediaFiles {
  const names = new Set<string>();
  return {
    saveFile: async (_sourceUri, name) => void names.add(name),
    getUri: (name) => (names.has(name) ? `file:///documents/${name}` : null),
    deleteFile: async (name) => void names.delete(name),
    listNames: async () => [...names],
  };
}

/** An online device with every permission granted. It imports no React Native module. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const installationId = randomUUID();
  return {
    apiUrl: 'http://api.invalid',
    fetch,
    clock: systemClock,
    cryptography,
    installation: { getId: async () => installationId },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    appState: { isActive: () => true, subscribe: () => doNothing },
    backgroundTask: { register: doNothing },
    mediaFiles: createMemoryMediaFiles(),
    clearCaches: doNothing,
    fileTransfer: {
      uploadFiles: (request) => postMultipart(request, (uri) => new Blob([uri])),
      uploadFile: ({ fileUri, ...request }) =>
        postMultipart({ ...request, fileUris: { file: fileUri } }, (uri) => new Blob([uri])),
      downloadFile: async ({ fileName }) => `file:///cache/${fileName}`,
    },
    documentPicker: { pickDocument: async () => null },
    gallery: { pickAssets: async () => [], getPendingAssets: async () => [] },
    mediaProcessor,
    location: { getCoordinates: async () => null },
    permissions: {
      getStatus: async () => 'granted',
      request: async () => 'granted',
      openSettings: doNothing,
    },
    notifications: { schedule: doNothing, cancelAll: doNothing },
    authBrowser: { openSession: async () => null },
    sharing: { shareText: doNothing, shareFile: doNothing },
    clipboard: { copyText: doNothing },
    viewSnapshot: { captureView: async () => 'file:///cache/snapshot.png' },
    haptics: { play: doNothing },
    appearance: { setTheme: doNothing },
    billing: unavailableBilling,
    crashReporter: { reportError: doNothing },
    maps: { isAvailable: false, MapView: () => null, Marker: () => null },
    CameraView: () => null,
    DatePicker: () => null,
    ...overrides,
  };
}
