import { execFileSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import { fetchChanges, fetchExpenses, fetchLedgers } from '../test/support/ledger-fixtures';
import { downloadBytes } from '../test/support/media-files';
import { TEST_PASSWORD } from '../test/support/sessions';
import { startTestServer } from '../test/support/test-server';
import { getFixturePaths, hashBytes, type Manifest } from '../test/upgrades/fixture';
import { createHousehold, type Household } from '../test/upgrades/household';

async function fetchResponses({ owner }: Household): Promise<Manifest['responsesByPath']> {
  const ledgerPaths = (await fetchLedgers(owner)).flatMap(({ id }) => [
    `/ledgers/${id}/changes`,
    `/imports?ledgerId=${id}`,
  ]);
  const responsesByPath: Manifest['responsesByPath'] = {};
  for (const path of ['/profile', '/billing', '/referrals', '/fx', '/ledgers', ...ledgerPaths])
    responsesByPath[path] = (await owner.get(path).expect(200)).body as object;
  return responsesByPath;
}

async function fetchMediaHashes({
  owner,
  ledger,
}: Household): Promise<Manifest['mediaHashesByKey']> {
  const keys = (await fetchExpenses(owner, ledger)).flatMap(({ media }) =>
    media?.uploadState === 'uploaded' ? [media.key, media.thumbKey] : [],
  );
  const hashesByKey: Manifest['mediaHashesByKey'] = {};
  for (const key of keys) hashesByKey[key] = hashBytes(await downloadBytes(owner, `/media/${key}`));
  return hashesByKey;
}

/** Plain SQL without psql commands, so that a test restores it over an ordinary connection. */
function dumpDatabase(databaseUrl: string): string {
  const options = [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' })
    .replace(/^(--|\\restrict |\\unrestrict |SET transaction_timeout ).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');
}

const fixtureName = process.argv[2] ?? '';
if (!/^format-v\d+$/.test(fixtureName))
  throw new Error(`fixture name "${fixtureName}" must be format-v<number>`);

const paths = getFixturePaths(fixtureName);
const server = await startTestServer();
try {
  const { config, clock } = server.dependencies;
  const household = await createHousehold(server);
  const { owner, ledger, appliedMutation } = household;
  const manifest: Manifest = {
    tokenSecret: config.tokenSecret,
    now: clock.getNow().toISOString(),
    email: owner.email,
    password: TEST_PASSWORD,
    refreshToken: owner.refreshToken,
    ledgerId: ledger.id,
    cursor: (await fetchChanges(owner, ledger)).cursor,
    appliedMutation,
    responsesByPath: await fetchResponses(household),
    mediaHashesByKey: await fetchMediaHashes(household),
  };
  await rm(paths.media, { recursive: true, force: true });
  await cp(config.mediaDirectory, paths.media, { recursive: true });
  await writeFile(paths.dump, dumpDatabase(config.databaseUrl));
  await writeFile(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
} finally {
  await server.stop();
}
