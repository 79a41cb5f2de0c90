import type { StatusChangeEventPayload } from 'expo-video';

import { extractPoster } from './video-poster';

let mockLoadResult: StatusChangeEventPayload;
const mockRelease = jest.fn();

jest.mock('./image-processing', () => ({
  encodeJpeg: async () => ({ uri: 'file:///poster.jpg' }),
}));

// As on iOS, the source is set after `replaceAsync` resolves, and there is no frame before that.
jest.mock('expo-video', () => ({
  createVideoPlayer() {
    const frames: object[] = [];
    return {
      addListener(_name: string, listener: (payload: StatusChangeEventPayload) => void) {
        setTimeout(() => {
          frames.push({ release: jest.fn() });
          listener(mockLoadResult);
        });
      },
      replaceAsync: async () => undefined,
      generateThumbnailsAsync: async () => [...frames],
      release: mockRelease,
    };
  },
}));

test('takes the frame after the video has loaded', async () => {
  mockLoadResult = { status: 'readyToPlay' };

  expect(await extractPoster('file:///clip.mov')).toBe('file:///poster.jpg');
});

test('releases the player of a video that cannot be decoded', async () => {
  mockLoadResult = { status: 'error', error: { message: 'unsupported codec' } };

  await expect(extractPoster('file:///clip.mov')).rejects.toThrow('unsupported codec');

  expect(mockRelease).toHaveBeenCalled();
});
