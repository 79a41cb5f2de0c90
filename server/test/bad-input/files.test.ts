import fc, { type Arbitrary } from 'fast-check';
import type { Response } from 'supertest';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createCsv, postImportFile } from '../support/import-files';
import { createPersonalFixture, describeResponse } from '../support/ledger-fixtures';
import { createImage, createJpeg, createVideo, postMedia } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { INPUT_COUNT, SEED } from './settings';

const server = await setUpTestServer();

const FILES = {
  JPEG: await createJpeg(),
  PNG: await createImage().png().toBuffer(),
  MP4: await createVideo(),
  CSV: createCsv(
    'date,amount,currency,note',
    '2026-05-01,"4,500",KRW,라떼',
    '2026-05-02,1.15,USD,',
  ),
  xlsx: await writeExcelFile([
    ['date', 'amount'],
    ['2026-05-01', 4500],
  ]).toBuffer(),
};

function createDamagedFileArbitrary(file: Buffer): Arbitrary<Buffer> {
  const offset = fc.noBias(fc.nat(file.length - 1));
  const overwritten = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1 }).map((edits) => {
    const copy = Buffer.from(file);
    for (const [index, byte] of edits) copy[index] = byte;
    return copy;
  });
  return fc.oneof(
    { arbitrary: overwritten, weight: 4 },
    offset.map((end) => file.subarray(0, end)),
  );
}

async function listServerErrors(
  file: Buffer,
  sendFile: (damagedFile: Buffer) => PromiseLike<Response>,
): Promise<string[]> {
  const files = fc.sample(createDamagedFileArbitrary(file), { seed: SEED, numRuns: INPUT_COUNT });
  const responses: Response[] = [];
  for (const damagedFile of files) responses.push(await sendFile(damagedFile));
  return responses.filter(({ status }) => status >= 500).map(describeResponse);
}

test.each(Object.entries(FILES))(
  'an upload of a damaged %s file is no server error',
  async (_type, file) => {
    const { user } = await createPersonalFixture(server);

    const errors = await listServerErrors(file, (damagedFile) =>
      postMedia(user, damagedFile).attach('poster', FILES.JPEG, 'poster.jpg'),
    );

    expect(errors).toEqual([]);
  },
);

test.each(Object.entries(FILES))(
  'an import of a damaged %s file is no server error',
  async (_type, file) => {
    const { user, ledger } = await createPersonalFixture(server);

    const errors = await listServerErrors(file, (damagedFile) =>
      postImportFile(user, '/imports', ledger, damagedFile),
    );

    expect(errors).toEqual([]);
  },
);
