import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll } from 'vitest';
import { buildServer, SERVER_DIRECTORY } from '../../scripts/build-server';
import type { Environment } from '../../src/config';
import { createRandomToken } from '../../src/modules/auth/secrets';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { TEST_PUBLIC_URL } from './test-server';

export interface Release {
  directory: string;
  mainPath: string;
  bundledPaths: string[];
  environment: Environment;
}

/** Makes a production build for one test file. Await it at the top level. */
export async function setUpRelease(databaseUrl: string): Promise<Release> {
  // The release is inside the package so that its imports resolve to the package's node_modules.
  await mkdir(path.join(SERVER_DIRECTORY, '.data'), { recursive: true });
  const directory = await mkdtemp(path.join(SERVER_DIRECTORY, '.data/release-'));
  afterAll(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, path.join(directory, 'migrations'), { recursive: true });
  return {
    directory,
    mainPath: path.join(directory, 'dist/main.js'),
    bundledPaths: await buildServer(path.join(directory, 'dist')),
    environment: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: TEST_PUBLIC_URL,
      TOKEN_SECRET: createRandomToken(),
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      SMTP_URL: 'smtp://mail.daytile.test',
    },
  };
}
