import { encodeJpeg } from './image-processing';

let mockSourceSize = { width: 0, height: 0 };
const mockRelease = jest.fn();
const mockSave = jest.fn(async () => 'file:///output.jpg');

// Like the native modules, this `resize` upscales, and keeps the ratio only when given one side.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = mockSourceSize;
      return {
        resize({ width, height }: Partial<typeof size>) {
          const ratio = size.width / size.height;
          size = {
            width: width ?? Number(height) * ratio,
            height: height ?? Number(width) / ratio,
          };
        },
        renderAsync: async () => ({
          ...size,
          saveAsync: async () => ({ ...size, uri: await mockSave() }),
          release: mockRelease,
        }),
        release: mockRelease,
      };
    },
  },
}));

const OPTIONS = { maxSidePx: 1600, quality: 0.8 };

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [640, 480, 640, 480],
])('encodes an upright %i×%i photo as %i×%i', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceSize = { width: sourceWidth, height: sourceHeight };

  expect(await encodeJpeg('file:///photo.heic', OPTIONS)).toMatchObject({ width, height });
});

test('releases the context and both bitmaps when the write fails', async () => {
  mockSourceSize = { width: 4032, height: 3024 };
  mockSave.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(encodeJpeg('file:///photo.heic', OPTIONS)).rejects.toThrow('ENOSPC');

  expect(mockRelease).toHaveBeenCalledTimes(3);
});
