import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
  };
}
