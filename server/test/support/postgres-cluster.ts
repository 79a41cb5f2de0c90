import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startHttpServer } from '../../src/http/server';

export interface PostgresCluster {
  url: string;
  start: () => Promise<void>;
  /** `immediate` skips the shutdown checkpoint, so the next start runs crash recovery. */
  stop: (mode: 'fast' | 'immediate') => Promise<void>;
  remove: () => Promise<void>;
}

/** Debian keeps the server programs out of `PATH`. */
function getProgramEnvironment(): NodeJS.ProcessEnv {
  const { stdout } = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' });
  return { PATH: [process.env.PATH, stdout?.trim()].filter(Boolean).join(path.delimiter) };
}

/** False where PostgreSQL runs only in a container or on another host. */
export function hasPostgresPrograms(): boolean {
  return spawnSync('initdb', ['--version'], { env: getProgramEnvironment() }).status === 0;
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => undefined, { port: 0, host: '127.0.0.1' });
  await server.drain();
  return server.port;
}

/** Starts a private PostgreSQL on loopback, which a test is free to stop. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const directory = await mkdtemp(path.join(tmpdir(), 'daytile-postgres-'));
  const ids = getUnprivilegedIds();
  if (ids) await chown(directory, ids.uid, ids.gid);
  const options = {
    ...ids,
    cwd: directory,
    env: { ...getProgramEnvironment(), PGDATA: directory },
  };
  async function runProgram(name: string, ...programArguments: string[]): Promise<void> {
    await promisify(execFile)(name, programArguments, options);
  }

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const port = await findFreePort();
  // The operating system outlives each stop, so unsynchronised writes are not lost.
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=off`;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => runProgram('pg_ctl', 'start', '--log=server.log', `--options=${settings}`),
    stop: (mode) => runProgram('pg_ctl', 'stop', `--mode=${mode}`),
    async remove() {
      await cluster.stop('immediate').finally(() => rm(directory, { recursive: true }));
    },
  };
  await cluster.start();
  return cluster;
}
