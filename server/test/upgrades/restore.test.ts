import { cp, readdir, readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, runStatement } from '../../dev/database';
import { createApiClient } from '../support/api-client';
import {
  createExpense,
  fetchChanges,
  fetchPersonalLedger,
  postBatch,
} from '../support/ledger-fixtures';
import { downloadBytes } from '../support/media-files';
import { refreshTokens, signIn } from '../support/sessions';
import { startTestServer } from '../support/test-server';
import { FIXTURES_DIRECTORY, getFixturePaths, hashBytes, type Manifest } from './fixture';

describe.each(await readdir(FIXTURES_DIRECTORY))(
  'the dump %s after the migrations',
  async (name) => {
    const paths = getFixturePaths(name);
    const manifest = JSON.parse(await readFile(paths.manifest, 'utf8')) as Manifest;
    const database = await createTemporaryDatabase();
    afterAll(database.drop);
    await runStatement(database.url, await readFile(paths.dump, 'utf8'));
    const server = await startTestServer({
      environment: { DATABASE_URL: database.url, TOKEN_SECRET: manifest.tokenSecret },
    });
    afterAll(server.stop);
    server.clock.setNow(manifest.now);
    await cp(paths.media, server.dependencies.config.mediaDirectory, { recursive: true });
    const session = await signIn(server, manifest.email, manifest.password).expect(200);
    const owner = createApiClient(server.url, session.body.accessToken);

    // A later release can add fields to a response.
    test.each(Object.entries(manifest.responsesByPath))(
      'answers %s as before',
      async (path, body) => {
        const response = await owner.get(path);

        expect(response.body).toMatchObject(body);
      },
    );

    test.each(Object.entries(manifest.mediaHashesByKey))(
      'serves the media %s',
      async (key, hash) => {
        const bytes = await downloadBytes(owner, `/media/${key}`);

        expect(hashBytes(bytes)).toBe(hash);
      },
    );

    test('keeps a device signed in', async () => {
      const response = await refreshTokens(server, manifest.refreshToken);

      expect(response.status).toBe(200);
    });

    test("continues from a device's cursor", async () => {
      const page = await fetchChanges(
        owner,
        { id: manifest.ledgerId },
        { cursor: manifest.cursor },
      );

      expect(page).toMatchObject({ isReset: false, expenses: [], tombstones: [] });
    });

    test('returns the stored outcome of a replayed mutation', async () => {
      const outcomes = await postBatch(owner, [manifest.appliedMutation]);

      expect(outcomes).toMatchObject([{ status: 204 }]);
    });

    test('accepts a new expense', async () => {
      const expense = await createExpense(owner, await fetchPersonalLedger(owner));

      expect(expense.amountInLedgerCurrency).toBe('4500');
    });
  },
);
