import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { SERVER_DIRECTORY } from '../../scripts/build-server';
import {
  createExpense,
  createPersonalFixture,
  fetchChanges,
  fetchExpenses,
} from '../support/ledger-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function runCli(
  name: string,
  commandArguments: string[] = [],
  input = '',
): Promise<{ stdout: string }> {
  const execution = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: server.dependencies.config.databaseUrl },
    },
  );
  execution.child.stdin?.end(input);
  return execution;
}

test('fx:import reads standard input and converts a pending expense', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  await createExpense(user, ledger, { amount: '10.00', currency: 'USD' });

  await runCli('import-fx-rates', ['-'], 'USD/KRW,1350\n');

  expect(await fetchExpenses(user, ledger)).toMatchObject([{ amountInLedgerCurrency: '13500' }]);
});

test('fx:import refuses a malformed file whole and names the line', async () => {
  const { user } = await createPersonalFixture(server);

  const execution = runCli('import-fx-rates', ['-'], 'EUR/KRW,1450\nJPY/KRW,nine\n');

  await expect(execution).rejects.toThrow('line 2: rate "nine"');
  expect((await user.get('/fx')).text).not.toContain('EUR/KRW');
});

test('sync:reset-epoch makes a device pull from the start', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const { cursor } = await fetchChanges(user, ledger);

  await runCli('reset-sync-epoch');

  expect((await fetchChanges(user, ledger, { cursor })).isReset).toBe(true);
});
