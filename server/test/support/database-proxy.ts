import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  /** Resets every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop: () => Promise<void>;
  resume: () => Promise<void>;
}

/** Lets a test interrupt its own connections without touching the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((downstream) => {
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    for (const [source, destination] of [
      [downstream, upstream],
      [upstream, downstream],
    ] as const) {
      sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => sockets.delete(source));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    url: proxyUrl.href,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
