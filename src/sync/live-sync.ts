import { ApiError } from '@/api/errors';

import type { AccountState } from './account-state';
import type { AccountContext } from './context';
import { hasCorruptMonth } from './pull';
import type { SyncEngine } from './sync-engine';
import { scheduleCallback } from './tasks';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const DATE_CHECK_INTERVAL_MS = 30_000;

/** Exponential, with jitter so that devices do not return together after an outage. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const requestedMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), requestedMs);
}

function needsSync(state: AccountState, previous: AccountState): boolean {
  const hasNewMutation =
    state.queue !== previous.queue && state.queue.some(({ status }) => status === 'pending');
  const hasNewCorruption =
    state.months !== previous.months && state.ledgers.some(({ id }) => hasCorruptMonth(state, id));
  return hasNewMutation || hasNewCorruption || state.today !== previous.today;
}

/**
 * Syncs now, after each write, on foreground and on reconnect, and keeps a long poll open while the
 * app is active. `refreshAccount` runs at each (re)connection. Stops when the account closes or when the returned function is called.
 */
export function startLiveSync(
  context: AccountContext,
  engine: SyncEngine,
  refreshAccount: () => Promise<unknown>,
): () => void {
  const { network, appState } = context.services;
  let connection = new AbortController();
  let isBackingOff = false;

  function startUploads(): void {
    engine.uploadPending().catch(engine.handleBackgroundError);
  }

  function scheduleReconnect(failureCount: number, error: unknown): void {
    engine.handleBackgroundError(error);
    connection.abort();
    connection = new AbortController();
    isBackingOff = true;
    scheduleCallback(
      () => void connect(failureCount + 1),
      getRetryDelayMs(failureCount, error),
      connection.signal,
    );
  }

  async function connect(previousFailureCount = 0): Promise<void> {
    connection.abort();
    connection = new AbortController();
    isBackingOff = false;
    const { signal } = connection;
    if (!network.isOnline() || !appState.isActive()) return;

    let failureCount = previousFailureCount;
    try {
      refreshAccount().catch(engine.handleBackgroundError);
      await engine.sync();
      while (!signal.aborted) {
        startUploads();
        await engine.waitAndSync(signal);
        failureCount = 0;
      }
    } catch (error) {
      if (!signal.aborted) scheduleReconnect(failureCount, error);
    }
  }

  function syncChange(): void {
    if (!network.isOnline()) return;
    const { signal } = connection;
    engine.sync().then(startUploads, (error: unknown) => {
      if (!signal.aborted && !isBackingOff) scheduleReconnect(0, error);
    });
  }

  const dateTimer = setInterval(engine.refreshToday, DATE_CHECK_INTERVAL_MS);
  const unsubscribers = [
    network.subscribe(() => void connect()),
    appState.subscribe(() => {
      engine.refreshToday();
      void connect();
    }),
    context.store.subscribe((state, previous) => {
      if (needsSync(state, previous)) syncChange();
    }),
  ];
  void connect();

  function stop(): void {
    clearInterval(dateTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    connection.abort();
  }

  context.signal.addEventListener('abort', stop);
  return stop;
}
