import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { DEV_ENVIRONMENT } from '../../dev/environment';
import { SEED_LOGINS, SEED_PASSWORD } from '../../dev/seed/logins';
import { startProductionServer } from '../support/production-server';
import { setUpRelease } from '../support/release';
import { signIn, signUp } from '../support/sessions';

const database = await createTemporaryDatabase();
afterAll(database.drop);
const { directory, mainPath, bundledPaths, environment } = await setUpRelease(database.url);
const server = await startProductionServer(mainPath, environment);
afterAll(() => server.stop());

function runNode(scriptArguments: string[], env: NodeJS.ProcessEnv): Promise<{ stdout: string }> {
  return promisify(execFile)(process.execPath, scriptArguments, { env, cwd: directory });
}

test('the build bundles src/ and the domain package only', () => {
  expect(bundledPaths).toContain('src/main.ts');
  expect(bundledPaths.filter((bundledPath) => !/^(domain\/)?src\//.test(bundledPath))).toEqual([]);
});

test('the build contains no test login, development secret or fake receipt', async () => {
  const bundle = await readFile(mainPath, 'utf8');

  for (const text of [
    SEED_LOGINS.owner.email,
    SEED_PASSWORD,
    DEV_ENVIRONMENT.TOKEN_SECRET,
    'fake-receipt',
  ])
    expect(bundle).not.toContain(text);
});

test('the production server refuses the test login', async () => {
  const response = await signIn(server, SEED_LOGINS.owner.email, SEED_PASSWORD);

  expect(response.body.code).toBe('invalid_credentials');
});

test('the production server accepts no fake purchase', async () => {
  const account = await signUp(server);

  const response = await account.post('/billing/purchases', { receipt: 'fake-receipt/lifetime/1' });

  expect(response.body).toMatchObject({ status: 501, code: 'purchases_unavailable' });
  expect((await account.get('/billing')).body).toMatchObject({ plan: 'trial', canPurchase: false });
});

test('plan:grant gives an account a plan', async () => {
  const account = await signUp(server);
  const commandPath = path.join(directory, 'dist/cli/grant-plan.js');

  await runNode([commandPath, account.email, 'monthly', '3'], { DATABASE_URL: database.url });

  expect((await account.get('/billing')).body.plan).toBe('monthly');
});

test('the production server refuses to start with a weak TOKEN_SECRET', async () => {
  const run = runNode([mainPath], { ...environment, TOKEN_SECRET: 'secret' });

  await expect(run).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^TOKEN_SECRET/),
  });
});

test('an uncaught error ends the server without printing its SQL parameters', async () => {
  const script = `
    import { DrizzleQueryError } from 'drizzle-orm';
    setInterval(() => {
      if (process.listenerCount('SIGTERM') === 0) return;
      Promise.reject(new DrizzleQueryError('insert', ['private note'], new Error('query failed')));
    }, 50);
    await import(${JSON.stringify(mainPath)});`;

  const run = runNode(['--input-type=module', '--eval', script], { ...environment, PORT: '0' });

  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('query failed'),
  });
  await expect(run).rejects.toSatisfy(
    ({ stdout, stderr }) => !`${stdout}${stderr}`.includes('private'),
  );
});
