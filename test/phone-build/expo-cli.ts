import path from 'node:path';

import { execa } from 'execa';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs with the settings of a release, and without the network. */
export async function runExpo(args: string[], cwd: string): Promise<void> {
  await execa('expo', args, {
    cwd,
    preferLocal: true,
    env: {
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_MAPS_API_KEY: 'example-maps-key',
    },
  });
}
