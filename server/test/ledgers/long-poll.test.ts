import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CHANGE_CHANNEL } from '../../src/modules/changes/listener';
import { waitForLedgerChange } from '../../src/modules/changes/long-poll';
import { ledgerUpdateSchema } from '../../src/modules/changes/schemas';
import { ledgerListSchema, type LedgerList } from '../../src/modules/ledgers/schemas';
import { createApiClient } from '../support/api-client';
import {
  createExpense,
  createGroup,
  createGroupFixture,
  createPersonalFixture,
  fetchChanges,
  fetchLedgers,
} from '../support/ledger-fixtures';
import { setUpTestServer, startTestServer, type TestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

/** Below the long poll's own timeout, so that a missed notification fails the test. */
vi.setConfig({ testTimeout: 20_000 });

const WAIT_OPTIONS = { timeout: 10_000 };

const server = await setUpTestServer();
const { pool, config } = server.dependencies;

async function fetchVersions(user: TestUser): Promise<Record<string, number>> {
  return Object.fromEntries((await fetchLedgers(user)).map(({ id, version }) => [id, version]));
}

/** Resolves once `instance` has subscribed for the request. */
async function startLongPoll(
  user: TestUser,
  instance: TestServer = server,
): Promise<{ answer: Promise<LedgerList> }> {
  const subscribeSpy = vi.spyOn(instance.dependencies.changeListener, 'subscribe');
  const answer = createApiClient(instance.url, user.accessToken)
    .post('/ledgers/wait', { versions: await fetchVersions(user) })
    .then(({ body }) => ledgerListSchema.parse(body));
  await vi.waitFor(() => expect(subscribeSpy).toHaveBeenCalled(), WAIT_OPTIONS);
  subscribeSpy.mockRestore();
  return { answer };
}

async function terminateListenerConnections(): Promise<number | null> {
  const { rowCount } = await pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = $1',
    [`LISTEN ${CHANGE_CHANNEL}`],
  );
  return rowCount;
}

function startSecondInstance(): Promise<TestServer> {
  return startTestServer({ environment: { DATABASE_URL: config.databaseUrl } });
}

test('answers without waiting when a version differs', async () => {
  const { user, ledger } = await createPersonalFixture(server);

  const response = await user.post('/ledgers/wait', {
    versions: { [ledger.id]: ledger.version + 5 },
  });

  expect(response.body).toMatchObject({ ledgers: [{ id: ledger.id, version: ledger.version }] });
});

test('answers when another member saves an expense', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { answer } = await startLongPoll(owner);

  await createExpense(member, ledger);

  expect((await answer).ledgers[1]).toMatchObject({ id: ledger.id, hasExpenses: true });
});

test('includes the page after the cursor of a changed ledger', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger);
  const { cursor, version } = await fetchChanges(user, ledger);
  const newExpense = await createExpense(user, ledger);

  const response = await user.post('/ledgers/wait', {
    versions: { [ledger.id]: version },
    cursors: { [ledger.id]: cursor },
  });

  expect(ledgerUpdateSchema.parse(response.body).pages).toMatchObject({
    [ledger.id]: { expenses: [newExpense], hasMore: false },
  });
});

test('includes no page of an unchanged ledger', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { cursor, version } = await fetchChanges(user, ledger);
  await createGroup(user);

  const response = await user.post('/ledgers/wait', {
    versions: { [ledger.id]: version },
    cursors: { [ledger.id]: cursor },
  });

  expect(ledgerUpdateSchema.parse(response.body).pages).toEqual({});
});

test('accepts the versions and cursors of 1,000 ledgers', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { cursor, version } = await fetchChanges(user, ledger);
  const ids = Array.from({ length: 1000 }, () => randomUUID());

  const response = await user.post('/ledgers/wait', {
    versions: Object.fromEntries(ids.map((id) => [id, version])),
    cursors: Object.fromEntries(ids.map((id) => [id, cursor])),
  });

  expect(response.status).toBe(200);
});

test("answers when the user's other device creates a group", async () => {
  const { user } = await createPersonalFixture(server);
  const { answer } = await startLongPoll(user);

  await createGroup(user);

  expect((await answer).ledgers).toHaveLength(2);
});

test('answers a removed member without the group', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { answer } = await startLongPoll(member);

  await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

  expect((await answer).ledgers).toMatchObject([{ kind: 'personal' }]);
});

test('answers with the notice of a deleted group', async () => {
  const { owner, member, ledger } = await createGroupFixture(server);
  const { answer } = await startLongPoll(member);

  await owner.delete(`/ledgers/${ledger.id}`).expect(204);

  expect((await answer).deletedGroups).toEqual([{ id: ledger.id, name: 'Home' }]);
});

test('answers on one instance after a write on another', async () => {
  const instance = await startSecondInstance();
  onTestFinished(instance.stop);
  const { user, ledger } = await createPersonalFixture(server);
  const { answer } = await startLongPoll(user, instance);

  await createExpense(user, ledger);

  expect((await answer).ledgers).toMatchObject([{ hasExpenses: true }]);
});

test('answers for a write that was made while the listener was disconnected', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { answer } = await startLongPoll(user);
  await vi.waitUntil(terminateListenerConnections, WAIT_OPTIONS);

  await createExpense(user, ledger);

  expect((await answer).ledgers).toMatchObject([{ hasExpenses: true }]);
});

test('answers with the unchanged ledgers when the server shuts down', async () => {
  const instance = await startSecondInstance();
  const { user, ledger } = await createPersonalFixture(server);
  const { answer } = await startLongPoll(user, instance);

  await instance.stop();

  expect((await answer).ledgers).toMatchObject([{ version: ledger.version }]);
});

test('ends after 25 s without a change', async () => {
  const { user } = await createPersonalFixture(server);
  const versions = await fetchVersions(user);
  // Fake timers would also fire the connection timeout of the pool.
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => setTimeoutSpy.mockRestore());
  const wait = waitForLedgerChange(
    server.dependencies,
    user.id,
    versions,
    new AbortController().signal,
  );

  for (const [callback, delayMs] of setTimeoutSpy.mock.calls) if (delayMs === 25_000) callback();

  await expect(wait).resolves.toBeUndefined();
});
