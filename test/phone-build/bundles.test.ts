import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

let outputDirectory: string;

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function getBundlePath(platform: 'ios' | 'android'): Promise<string> {
  const { fileMetadata } = await readJson<{
    fileMetadata: Record<typeof platform, { bundle: string }>;
  }>(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'daytile-export-'));
  // The Hermes compiler has no Linux Arm build.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(
    ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs],
    PROJECT_DIRECTORY,
  );
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'] as const)('%s bundle', (platform) => {
  let modulePaths: string[];

  beforeAll(async () => {
    const bundlePath = await getBundlePath(platform);
    modulePaths = (await readJson<{ sources: string[] }>(`${bundlePath}.map`)).sources;
    console.info(`${platform} bundle: ${(await stat(bundlePath)).size} bytes`);
  });

  test('contains the production entry and the routes', () => {
    expect(modulePaths).toEqual(expect.arrayContaining(['/index.ts', '/src/app/_layout.tsx']));
  });

  test('contains no development or test module', () => {
    const pattern = /^\/(dev|test|bench)\/|^\/src\/.*\.test\.tsx?$/;

    expect(modulePaths.filter((modulePath) => pattern.test(modulePath))).toEqual([]);
  });

  test('contains no server module outside the domain package', () => {
    const pattern = /^\/server\/(?!domain\/|node_modules\/)/;

    expect(modulePaths.filter((modulePath) => pattern.test(modulePath))).toEqual([]);
  });
});
