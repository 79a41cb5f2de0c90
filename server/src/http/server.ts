import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the 60 s after which most proxies drop an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Allows a 100 MiB video at about 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  drain(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener,
  );
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      // `close` ends only the connections that are idle at that moment.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
