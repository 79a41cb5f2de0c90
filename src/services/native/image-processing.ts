import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageFile, JpegOptions } from '../media-processor';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const PROBE_SIDE_PX = 32;

export async function canDecodeImage(uri: string): Promise<boolean> {
  try {
    const image = await Image.loadAsync(uri, { maxWidth: PROBE_SIDE_PX, maxHeight: PROBE_SIDE_PX });
    image.release();
    return true;
  } catch {
    return false;
  }
}

export async function encodeJpeg(
  source: ImageSource,
  { maxSidePx, quality }: JpegOptions,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    // The rendered size is upright; the picker's can be the sensor's.
    image = await context.renderAsync();
    // `resize` upscales, and distorts when it gets both sides.
    if (Math.max(image.width, image.height) > maxSidePx) {
      context.resize(image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx });
      const original = image;
      image = await context.renderAsync();
      original.release();
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
