import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../../dev');

export interface BrowserBuild {
  url: string;
  stop(): Promise<void>;
}

/** Exports the dev entry in production mode and serves it on a free loopback port. */
export async function serveBrowserBuild(): Promise<BrowserBuild> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'daytile-browser-build-'));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

  const server = express()
    .use(express.static(outputDirectory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
