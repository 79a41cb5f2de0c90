import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../src/config';
import { createApiClient, type ApiClient } from './api-client';

export interface ProductionServer {
  url: string;
  pid: number | undefined;
  anonymous: ApiClient;
  /** Resolves to the exit code, or to null when the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a built `main.js` in a child process on a free port. */
export async function startProductionServer(
  mainPath: string,
  environment: Environment,
): Promise<ProductionServer> {
  const child = spawn(process.execPath, [mainPath], {
    env: { NODE_ENV: 'production', ...environment, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { port?: number };
      if (entry.port !== undefined) resolve(entry.port);
    });
    child.once('exit', (code) => reject(new Error(`server exited with code ${code}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    pid: child.pid,
    anonymous: createApiClient(url),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
