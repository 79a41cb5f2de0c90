import { createNewDraft } from '@/utils/entry-draft';

import { createEntryFormStore, selectAmount, type EntryFormStore } from './entryFormStore';

const DOLLAR_LEDGER = { id: 'trip', currency: 'USD' } as const;

function createFormStore(initialAmount: string | null = null): EntryFormStore {
  const draft = createNewDraft({
    ledger: { id: 'home', currency: 'KRW' },
    userId: 'mina',
    media: null,
    date: null,
    fallbackDate: '2026-05-15',
  });
  return createEntryFormStore(draft, initialAmount);
}

test('a key press keeps the identity of the draft', () => {
  const store = createFormStore();
  const { draft } = store.getState();

  store.getState().pressKey('4');

  expect(store.getState().draft).toBe(draft);
});

test('an empty amount takes the currency of a new ledger', () => {
  const store = createFormStore();

  store.getState().setLedger(DOLLAR_LEDGER);

  expect(store.getState().draft.currency).toBe('USD');
});

test('a typed amount keeps its currency in a new ledger', () => {
  const store = createFormStore('4500');

  store.getState().setLedger(DOLLAR_LEDGER);

  expect(store.getState().draft.currency).toBe('KRW');
});

test('a currency change drops the typed rate', () => {
  const store = createFormStore();
  store.getState().setCurrency('USD');
  store.getState().updateDraft({ typedRate: '1400' });

  store.getState().setCurrency('EUR');

  expect(store.getState().draft.typedRate).toBeNull();
});

test('a suggested amount brings its own currency', () => {
  const store = createFormStore();

  store.getState().setAmount({ amount: '3.50', currency: 'EUR' });

  expect([selectAmount(store.getState()), store.getState().draft.currency]).toEqual([
    '3.50',
    'EUR',
  ]);
});

test.each(['0', '100-250', '999999999999+1'])('the amount %s is out of range', (expression) => {
  const store = createFormStore(expression);

  const amount = store.getState().validateAmount();

  expect([amount, store.getState().keypad.error]).toEqual([null, 'amount_range']);
});

test('a change that is reverted is not an unsaved change', () => {
  const store = createFormStore('4500');
  store.getState().updateDraft({ note: 'Iced' });

  store.getState().updateDraft({ note: '' });

  expect(store.getState().hasUnsavedChanges()).toBe(false);
});
