import { mkdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { subHours } from 'date-fns/subHours';
import { expect, test } from 'vitest';
import { cleanUpMediaJob } from '../../src/modules/media/clean-up';
import { getStagingRoot, getUserDirectory } from '../../src/modules/media/storage';
import { createExpense, createPersonalFixture } from '../support/ledger-fixtures';
import { listMediaFiles, uploadPhoto } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();
const { mediaDirectory } = server.dependencies.config;

async function runCleanUpAfter(days: number): Promise<void> {
  server.clock.advanceBy({ days });
  await cleanUpMediaJob.run(server.dependencies);
}

test.each([
  [29, 2],
  [31, 0],
])('after %i unreferenced days, an upload has %i files', async (dayCount, fileCount) => {
  const user = await createTestUser(server);
  await uploadPhoto(user);
  await runCleanUpAfter(0);

  await runCleanUpAfter(dayCount);

  expect(listMediaFiles(server, user.id)).toHaveLength(fileCount);
});

test('keeps an upload that an expense started to use during the retention period', async () => {
  const { user, ledger } = await createPersonalFixture(server);
  const media = await uploadPhoto(user);
  await runCleanUpAfter(0);
  await createExpense(user, ledger, { media });

  await runCleanUpAfter(31);

  expect(listMediaFiles(server, user.id)).toHaveLength(2);
});

test('removes a staging directory only when it is older than a day', async () => {
  for (const [name, hourCount] of Object.entries({ stale: 30, running: 1 })) {
    const path = join(getStagingRoot(mediaDirectory), name);
    const modifiedAt = subHours(server.clock.getNow(), hourCount);
    await mkdir(path, { recursive: true });
    await utimes(path, modifiedAt, modifiedAt);
  }

  await runCleanUpAfter(0);

  expect(listMediaFiles(server, 'staging')).toEqual(['running']);
});

test('removes the files that an interrupted account deletion left', async () => {
  const user = await createTestUser(server);
  await user.delete('/profile').expect(204);
  await mkdir(join(getUserDirectory(mediaDirectory, user.id), 'leftover'), { recursive: true });

  await runCleanUpAfter(0);

  expect(listMediaFiles(server, user.id)).toEqual([]);
});
