import { Socket } from 'node:net';

/**
 * pg corks its socket around each query. Uncorking at the next tick sends the queries that start
 * together in one system call, which costs more than building a small query.
 */
export class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
