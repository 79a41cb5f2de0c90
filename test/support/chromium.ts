import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { CAMERA_FEED_ARG } from './camera-feed';

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      CAMERA_FEED_ARG,
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
