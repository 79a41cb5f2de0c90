import type { KeyValueStorage } from '@/services/storage';

import { createMemoryStorage } from '../../test/fakes/memory-storage';
import { waitUntil } from '../../test/fakes/sync-fixture';
import { createPreferencesStore } from './preferencesStore';

async function loadPreferences(storage: KeyValueStorage, notify = jest.fn()) {
  const store = createPreferencesStore(storage, notify);
  await waitUntil(() => store.getState().isLoaded);
  return store;
}

test('preferences survive a restart', async () => {
  const storage = createMemoryStorage();
  (await loadPreferences(storage))
    .getState()
    .setPreferences({ theme: 'dark', recentCurrencies: ['USD'] });

  const restartedStore = await loadPreferences(storage);

  expect(restartedStore.getState()).toMatchObject({ theme: 'dark', recentCurrencies: ['USD'] });
});

test('unreadable preferences fall back to the defaults', async () => {
  const store = await loadPreferences(
    createMemoryStorage(new Map([['v1/preferences', '{"theme']])),
  );

  expect(store.getState().theme).toBe('system');
});

test('a currency that is used again moves to the front of the recent ones', async () => {
  const store = await loadPreferences(createMemoryStorage());

  (['USD', 'JPY', 'USD'] as const).forEach(store.getState().addRecentCurrency);

  expect(store.getState().recentCurrencies).toEqual(['USD', 'JPY']);
});

test('a failed write gives a notice', async () => {
  const notify = jest.fn();
  const store = await loadPreferences(
    { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('disk full')) },
    notify,
  );

  store.getState().setPreferences({ theme: 'dark' });
  await waitUntil(() => notify.mock.calls.length > 0);

  expect(notify).toHaveBeenCalledWith({ type: 'storage-failed' });
});
