import { randomUUID } from 'node:crypto';
import { sumAmounts } from '@daytile/domain/money';
import { describe, expect, test } from 'vitest';
import {
  createExpense,
  createExpenseInput,
  createGroupFixture,
  createPersonalFixture,
  describeResponse,
  fetchExpenses,
  fetchLedger,
} from '../support/ledger-fixtures';
import { createPhotoInput } from '../support/media-files';
import { TEST_START_TIME } from '../support/test-clock';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('returns the stored expense with the author as its payer', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const input = createExpenseInput(ledger, { note: ' Latte ', lat: 37.5665, lng: -122.4194 });

  const response = await user.post('/expenses', input);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    ...input,
    authorId: user.id,
    payerId: user.id,
    fxRate: '1',
    amountInLedgerCurrency: '4500',
    note: 'Latte',
    media: null,
    placeLabel: null,
    recurringId: null,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
  });
});

test('reports that the ledger has expenses after the first one', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  await createExpense(user, ledger);

  expect(ledger.hasExpenses).toBe(false);
  expect((await fetchLedger(user, ledger)).hasExpenses).toBe(true);
});

test('stores SQL and JSON syntax in a note as text', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const note = `'); drop table expenses; -- "\\u0000" $1 {커피} ☕`;

  expect((await createExpense(user, ledger, { note })).note).toBe(note);
});

test('treats coordinates 0,0 as no location', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  expect(await createExpense(user, ledger, { lat: 0, lng: 0 })).toMatchObject({
    lat: null,
    lng: null,
  });
});

test('reports media as uploading before its file arrives', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const media = createPhotoInput();

  const expense = await createExpense(user, ledger, { media });

  expect(expense.media).toMatchObject({ ...media, uploadState: 'uploading' });
});

describe('dates', () => {
  test('lists an expense by its own date, not by the date of saving', async () => {
    server.clock.setNow('2026-02-04T03:00:00Z');
    const { user, ledger } = await createPersonalFixture(server);
    await createExpense(user, ledger, { date: '2026-01-30' });
    await createExpense(user, ledger, { date: '2026-02-01' });

    const response = await user.get(
      `/expenses?ledgerId=${ledger.id}&from=2026-01-01&to=2026-01-31`,
    );

    expect(response.body).toMatchObject({ expenses: [{ date: '2026-01-30' }] });
  });

  test('keeps the date of an expense that was saved in the evening in Los Angeles', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const expense = await createExpense(user, ledger, {
      date: '2026-05-01',
      createdAt: '2026-05-01T23:30:00-07:00',
    });

    expect(expense).toMatchObject({ date: '2026-05-01', createdAt: '2026-05-02T06:30:00.000Z' });
  });

  test.each([
    ['2031-01-01T00:00:00Z', TEST_START_TIME],
    ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
  ])('limits createdAt %s of a wrong device clock to %s', async (createdAt, expected) => {
    const { user, ledger } = await createPersonalFixture(server);

    expect((await createExpense(user, ledger, { createdAt })).createdAt).toBe(expected);
  });
});

describe('amounts', () => {
  test('converts 1.15 USD at 1350 to 1553 KRW', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const expense = await createExpense(user, ledger, {
      amount: '1.15',
      currency: 'USD',
      fxRate: '1350',
    });

    expect(expense).toMatchObject({ fxRate: '1350', amountInLedgerCurrency: '1553' });
  });

  test("stores an amount with exactly its currency's decimals", async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect((await createExpense(user, ledger, { amount: '86.4', currency: 'EUR' })).amount).toBe(
      '86.40',
    );
  });

  test('stores the largest amount twice', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const fields = { amount: '999999999999', currency: 'IDR' } as const;

    await createExpense(user, ledger, fields);
    await createExpense(user, ledger, fields);

    const amounts = (await fetchExpenses(user, ledger)).map(({ amount }) => amount);
    expect(sumAmounts(amounts, 'IDR')).toBe('1999999999998');
  });

  test('stores a converted amount above the largest amount', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const expense = await createExpense(user, ledger, {
      amount: '999999999999',
      currency: 'GBP',
      fxRate: '1700',
    });

    expect(expense.amountInLedgerCurrency).toBe('1699999999998300');
  });

  test("ignores a rate for the ledger's own currency", async () => {
    const { user, ledger } = await createPersonalFixture(server);

    expect((await createExpense(user, ledger, { fxRate: '2' })).amountInLedgerCurrency).toBe(
      '4500',
    );
  });

  test("ignores a rate that converts to another currency than the ledger's", async () => {
    const { user, ledger } = await createPersonalFixture(server);

    const expense = await createExpense(user, ledger, {
      currency: 'USD',
      fxRate: '1',
      ledgerCurrency: 'USD',
    });

    expect(expense).toMatchObject({ fxRate: null, amountInLedgerCurrency: null });
  });
});

describe('invalid input', () => {
  test.each([
    [{ amount: '10.50' }, '422 amount_precision'],
    [{ amount: '0' }, '422 amount_range'],
    [{ amount: '-1' }, '422 amount_range'],
    [{ amount: '1000000000000' }, '422 amount_range'],
    [{ amount: 4500 }, '400 invalid_request'],
    [{ currency: 'XXX' }, '400 invalid_request'],
    [{ date: '2026-02-30' }, '400 invalid_request'],
    [{ date: '1989-12-31' }, '400 invalid_request'],
    [{ note: 'a'.repeat(201) }, '400 invalid_request'],
    [{ note: 'a\0' }, '400 invalid_request'],
    [{ lat: 37.5 }, '400 invalid_request'],
    [{ fxRate: '0' }, '400 invalid_request'],
  ])('refuses %j with %s and stores nothing', async (fields, expected) => {
    const { user, ledger } = await createPersonalFixture(server);

    const response = await user.post('/expenses', { ...createExpenseInput(ledger), ...fields });

    expect(describeResponse(response)).toBe(expected);
    expect(await fetchExpenses(user, ledger)).toEqual([]);
  });
});

describe('duplicates', () => {
  test('stores one row when the same expense is sent twice at once', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const input = createExpenseInput(ledger);

    const responses = await Promise.all([
      user.post('/expenses', input),
      user.post('/expenses', input),
    ]);

    expect(responses.map(describeResponse)).toEqual(['201', '201']);
    expect(await fetchExpenses(user, ledger)).toHaveLength(1);
  });

  test('stores two rows for two equal coffees', async () => {
    const { user, ledger } = await createPersonalFixture(server);

    await createExpense(user, ledger);
    await createExpense(user, ledger);

    expect(await fetchExpenses(user, ledger)).toHaveLength(2);
  });

  test('treats an uppercase id as the same id', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const id = randomUUID();
    await createExpense(user, ledger, { id });

    await createExpense(user, ledger, { id: id.toUpperCase(), ledgerId: ledger.id.toUpperCase() });

    expect(await fetchExpenses(user, ledger)).toHaveLength(1);
  });

  test('refuses a late creation of a deleted expense', async () => {
    const { user, ledger } = await createPersonalFixture(server);
    const { id } = await createExpense(user, ledger);
    await user.delete(`/expenses/${id}`).expect(204);

    const response = await user.post('/expenses', createExpenseInput(ledger, { id }));

    expect(describeResponse(response)).toBe('410 row_deleted');
  });
});

describe('payer', () => {
  test('accepts a member who left before the expense arrived', async () => {
    const { owner, member, ledger } = await createGroupFixture(server);
    await member.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

    expect((await createExpense(owner, ledger, { payerId: member.id })).payerId).toBe(member.id);
  });
});

describe('after the 7-day trial', () => {
  test.each([
    ['a new expense', 8, undefined, '402 access_expired'],
    ['an expense saved after the expiry', 9, '2026-05-23T00:00:00Z', '402 access_expired'],
    ['an expense saved during the trial', 36, TEST_START_TIME, '201'],
    ['an expense saved during the trial', 38, TEST_START_TIME, '402 access_expired'],
  ])('%s on day %i (createdAt %s) gets %s', async (_title, days, createdAt, expected) => {
    const { user, ledger } = await createPersonalFixture(server);
    server.clock.advanceBy({ days });

    const response = await user.post('/expenses', createExpenseInput(ledger, { createdAt }));

    expect(describeResponse(response)).toBe(expected);
  });
});
