import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, runStatement } from '../../dev/database';
import { createApiClient, type ApiClient } from '../support/api-client';
import {
  createExpense,
  createExpenseInput,
  fetchExpenses,
  fetchPersonalLedger,
  postBatch,
  type TestLedger,
} from '../support/ledger-fixtures';
import { blockOutcomeWrites, holdLock, type HeldLock } from '../support/locks';
import { createJpeg, postMedia, uploadPhoto } from '../support/media-files';
import { startProductionServer, type ProductionServer } from '../support/production-server';
import { setUpRelease } from '../support/release';
import { signUpAndOnboard } from '../support/sessions';

const database = await createTemporaryDatabase();
afterAll(database.drop);
const { mainPath, environment } = await setUpRelease(database.url);
const otherInstance = await startProductionServer(mainPath, environment);
afterAll(() => otherInstance.stop());

interface Fixture {
  /** The instance that the test terminates. */
  instance: ProductionServer;
  userOnInstance: ApiClient;
  userOnOtherInstance: ApiClient;
  ledger: TestLedger;
}

async function createFixture(): Promise<Fixture> {
  const instance = await startProductionServer(mainPath, environment);
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  const account = await signUpAndOnboard(otherInstance);
  return {
    instance,
    userOnInstance: createApiClient(instance.url, account.accessToken),
    userOnOtherInstance: account,
    ledger: await fetchPersonalLedger(account),
  };
}

/** One creation and one deletion: without its key, a repeated deletion would get 404. */
async function createBatch({ userOnOtherInstance, ledger }: Fixture): Promise<object[]> {
  const { id } = await createExpense(userOnOtherInstance, ledger, { note: 'old' });
  const expense = createExpenseInput(ledger, { note: 'new' });
  return [
    { type: 'create', idempotencyKey: randomUUID(), expense },
    { type: 'delete', idempotencyKey: randomUUID(), id },
  ];
}

async function fetchNotes({ userOnOtherInstance, ledger }: Fixture): Promise<(string | null)[]> {
  return (await fetchExpenses(userOnOtherInstance, ledger)).map(({ note }) => note);
}

async function killDuringRequest(
  { instance }: Fixture,
  lock: HeldLock,
  request: PromiseLike<unknown>,
): Promise<void> {
  const failure = expect(Promise.resolve(request)).rejects.toMatchObject({ code: 'ECONNRESET' });
  await lock.waitUntilContended();
  await instance.stop('SIGKILL');
  await failure;
  await lock.release();
}

/** A deferred trigger runs inside `COMMIT`, which PostgreSQL completes even without its client. */
async function blockCommits(): Promise<HeldLock> {
  await runStatement(
    database.url,
    `CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
       AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
     CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON mutation_outcomes
       INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`,
  );
  return holdLock(database.url, 'SELECT pg_advisory_xact_lock(1)');
}

test('a batch killed before its commit leaves nothing, and its replay applies once', async () => {
  const fixture = await createFixture();
  const batch = await createBatch(fixture);
  const lock = await blockOutcomeWrites(database.url);

  await killDuringRequest(fixture, lock, postBatch(fixture.userOnInstance, batch));
  const notesAfterKill = await fetchNotes(fixture);
  const outcomes = await postBatch(fixture.userOnOtherInstance, batch);

  expect(notesAfterKill).toEqual(['old']);
  expect(outcomes).toMatchObject([{ status: 201 }, { status: 204 }]);
  expect(await fetchNotes(fixture)).toEqual(['new']);
});

test('a batch killed during its commit is stored, and its replay reports success', async () => {
  const fixture = await createFixture();
  const batch = await createBatch(fixture);
  const lock = await blockCommits();

  await killDuringRequest(fixture, lock, postBatch(fixture.userOnInstance, batch));
  await expect.poll(() => fetchNotes(fixture), { timeout: 20_000 }).toEqual(['new']);
  const outcomes = await postBatch(fixture.userOnOtherInstance, batch);

  expect(outcomes).toMatchObject([{ status: 201 }, { status: 204 }]);
  expect(await fetchNotes(fixture)).toEqual(['new']);
});

test('an upload killed before its files are in place is not served until its retry', async () => {
  const fixture = await createFixture();
  const { userOnInstance, userOnOtherInstance } = fixture;
  const id = randomUUID();
  const lock = await holdLock(database.url, 'LOCK TABLE media IN SHARE MODE');

  await killDuringRequest(fixture, lock, postMedia(userOnInstance, await createJpeg(), id));
  const afterKill = await userOnOtherInstance.get(`/media/${id}.jpg`);
  await uploadPhoto(userOnOtherInstance, id);
  const afterRetry = await userOnOtherInstance.get(`/media/${id}.jpg`);

  expect([afterKill.status, afterRetry.status]).toEqual([404, 200]);
});

test('SIGTERM answers a long poll, finishes a write and exits with status 0', async () => {
  const { instance, userOnInstance, ledger } = await createFixture();
  const readLock = await holdLock(database.url, 'LOCK TABLE ledgers');
  const versions = { [ledger.id]: ledger.version };
  const longPoll = Promise.resolve(userOnInstance.post('/ledgers/wait', { versions }));
  await readLock.waitUntilContended();
  await readLock.release();
  const writeLock = await holdLock(database.url, 'LOCK TABLE expenses IN SHARE MODE');
  const write = Promise.resolve(userOnInstance.post('/expenses', createExpenseInput(ledger)));
  await writeLock.waitUntilContended();

  const exitCode = instance.stop('SIGTERM');
  const longPollStatus = (await longPoll).status;
  await writeLock.release();

  expect([longPollStatus, (await write).status, await exitCode]).toEqual([200, 201, 0]);
});
