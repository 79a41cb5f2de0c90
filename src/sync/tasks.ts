import { Mutex } from 'async-mutex';

/** Unlike `Promise.all`, rejects only after every task has ended, so no write outlives its lock. */
export async function waitForAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

/** Runs `task` under `mutex`. The calls that arrive while a run waits for it share that run. */
export function coalesceRuns(task: () => Promise<void>, mutex = new Mutex()): () => Promise<void> {
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= mutex.runExclusive(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

/** Like `setTimeout`, but `signal` cancels it. */
export function scheduleCallback(callback: () => void, delayMs: number, signal: AbortSignal): void {
  if (signal.aborted) return;
  const timer = setTimeout(() => {
    signal.removeEventListener('abort', cancelTimer);
    callback();
  }, delayMs);
  const cancelTimer = (): void => clearTimeout(timer);
  signal.addEventListener('abort', cancelTimer);
}
