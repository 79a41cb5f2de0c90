import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

const CAMERA_FEED_PATH = path.join(tmpdir(), 'daytile-camera-feed.mjpeg');
const DRAWING_PATH = path.resolve(__dirname, '../../assets/mosaic/latte.svg');
const DRAWING_BACKGROUND = '#8A5A3C';

/** Makes Chromium's fake camera show the file instead of its green test pattern. */
export const CAMERA_FEED_ARG = `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`;

/** One JPEG is a Motion JPEG of one frame. `CAMERA_PHOTO_PATH` replaces the drawing. */
export async function writeCameraFeed(): Promise<void> {
  await sharp(process.env.CAMERA_PHOTO_PATH ?? DRAWING_PATH, { density: 600 })
    .resize(1280, 720, { fit: 'contain', background: DRAWING_BACKGROUND })
    .jpeg()
    .toFile(CAMERA_FEED_PATH);
}
