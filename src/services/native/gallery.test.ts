import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { gallery } from './gallery';
import { mediaLocationPermission } from './media-location-permission';

jest.mock('expo-image-picker');
jest.mock('./media-location-permission');

const VIDEO = {
  uri: 'file:///clip.mov',
  type: 'video',
  width: 1080,
  height: 1920,
  duration: 15_767,
} as const;

test('converts a duration from milliseconds to seconds', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [VIDEO] });

  const assets = await gallery.pickAssets(30);

  expect(assets).toEqual([{ uri: VIDEO.uri, type: 'video', durationSec: 15.767, exif: null }]);
});

test('returns no asset when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await gallery.pickAssets(30)).toEqual([]);
});

test('requests access to GPS tags only on Android', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  await gallery.pickAssets(1);

  expect(mediaLocationPermission.request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('leaves the selection limit to the caller on Android', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  await gallery.pickAssets(30);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: Platform.OS === 'android' ? 0 : 30 }),
  );
});

test('returns the selection that outlived the activity', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [VIDEO] });

  expect(await gallery.getPendingAssets()).toMatchObject([{ uri: VIDEO.uri }]);
});

test.each([null, { code: 'ERR_FAILED_TO_READ_FILE', message: 'unreadable' }])(
  'returns no asset for the pending result %j',
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await gallery.getPendingAssets()).toEqual([]);
  },
);
