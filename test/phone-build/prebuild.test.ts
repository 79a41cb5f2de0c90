import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let copyDirectory: string;

function readGeneratedFile(relativePath: string): Promise<string> {
  return readFile(path.join(copyDirectory, relativePath), 'utf8');
}

async function findMatches(relativePath: string, pattern: RegExp): Promise<string[]> {
  return (await readGeneratedFile(relativePath)).match(pattern)?.sort() ?? [];
}

beforeAll(async () => {
  copyDirectory = await mkdtemp(path.join(tmpdir(), 'daytile-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], copyDirectory);
});

afterAll(() => rm(copyDirectory, { recursive: true, force: true }));

test('iOS gives its own reason for each permission and declares no other', async () => {
  const plistPath = 'ios/Daytile/Info.plist';

  expect(await findMatches(plistPath, /NS\w+UsageDescription/g)).toEqual(IOS_USAGE_KEYS);
  expect(
    await findMatches(plistPath, /NS\w+UsageDescription(?=<\/key>\s*<string>Daytile )/g),
  ).toEqual(IOS_USAGE_KEYS);
});

test('iOS gives each reason in Korean', async () => {
  const stringsPath = 'ios/Daytile/Supporting/ko.lproj/InfoPlist.strings';

  expect(await findMatches(stringsPath, /NS\w+UsageDescription(?="? = "[가-힣])/g)).toEqual(
    IOS_USAGE_KEYS,
  );
});

test('iOS permits the background task', async () => {
  expect(await readGeneratedFile('ios/Daytile/Info.plist')).toContain(
    '<string>processing</string>',
  );
});

test('Android declares exactly the expected permissions', async () => {
  const pattern = /(?<=android\.permission\.)\w+(?![^>]*tools:node="remove")/g;

  expect(await findMatches(MANIFEST_PATH, pattern)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_MEDIA_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android receives the Google Maps key', async () => {
  expect(await readGeneratedFile(MANIFEST_PATH)).toContain('android:value="example-maps-key"');
});

test('Android raises the AsyncStorage limit to 512 MB', async () => {
  expect(await readGeneratedFile('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=512',
  );
});
