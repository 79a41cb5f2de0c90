import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { TEST_TIME_ZONE } from './test-user';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface TestServer {
  url: string;
  /** The server's clock keeps running from `instant`. */
  setNow(instant: Date | string): Promise<void>;
  /** Runs the rate import with lines such as `USD/KRW,1350`. */
  importRates(csv: string): Promise<void>;
  deleteRates(): Promise<void>;
  listMails(): Promise<{ to: string; subject: string; text: string }[]>;
  stop(): Promise<void>;
}

export async function startTestServer(shouldSeed: boolean): Promise<TestServer> {
  const serverProcess = fork('test/e2e/main.ts', shouldSeed ? ['--seed'] : [], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_OPTIONS: '', TZ: TEST_TIME_ZONE },
  });
  const exitPromise = once(serverProcess, 'exit');
  const [{ url, controlUrl }] = await Promise.race([
    once(serverProcess, 'message'),
    exitPromise.then(([exitCode]) =>
      Promise.reject(new Error(`test server exited with code ${exitCode}`)),
    ),
  ]);

  async function sendCommand(method: string, route: string, body?: string): Promise<string> {
    const response = await fetch(controlUrl + route, { method, body });
    if (!response.ok) throw new Error(`${method} ${route} returned status ${response.status}`);
    return response.text();
  }

  return {
    url,
    setNow: async (instant) =>
      void (await sendCommand('PUT', '/clock', new Date(instant).toISOString())),
    importRates: async (csv) => void (await sendCommand('PUT', '/rates', csv)),
    deleteRates: async () => void (await sendCommand('DELETE', '/rates')),
    listMails: async () => JSON.parse(await sendCommand('GET', '/mails')),
    async stop() {
      serverProcess.disconnect();
      await exitPromise;
    },
  };
}
