import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';

const IDLE_TIMEOUT_MS = 5000;

/** A handler keeps running after its client disconnects, so closed sockets do not imply idleness. */
export interface HandlerTracker {
  trackHandler(handler: RequestHandler): RequestHandler;
  waitUntilIdle(): Promise<void>;
}

export function createHandlerTracker(): HandlerTracker {
  const runningCalls = new Set<unknown>();
  return {
    trackHandler: (handler) => async (request, response, next) => {
      const call = handler(request, response, next);
      runningCalls.add(call);
      try {
        await call;
      } finally {
        runningCalls.delete(call);
      }
    },
    async waitUntilIdle() {
      const timeout = sleep(IDLE_TIMEOUT_MS, undefined, { ref: false });
      await Promise.race([Promise.allSettled(runningCalls), timeout]);
    },
  };
}
