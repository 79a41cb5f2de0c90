import { createMemoryFile } from '../../test/fakes/services';
import { listBoxes, type Mp4Box } from './mp4-boxes';

const FREE_BOX = '0000000c 66726565 01020304';

function listHexBoxes(hex: string): Promise<Mp4Box[]> {
  const bytes = Buffer.from(hex.replaceAll(' ', ''), 'hex');
  return listBoxes(createMemoryFile(bytes), 0, bytes.length);
}

test('finds the box that follows a box with a 64-bit size', async () => {
  const boxes = await listHexBoxes(`00000001 6d646174 0000000000000012 ffff ${FREE_BOX}`);

  expect(boxes).toEqual([
    { type: 'mdat', start: 16, end: 18 },
    { type: 'free', start: 26, end: 30 },
  ]);
});

test('extends a box of size 0 to the end', async () => {
  const boxes = await listHexBoxes('00000000 6d646174 ffff');

  expect(boxes).toEqual([{ type: 'mdat', start: 8, end: 10 }]);
});

test.each([
  ['is smaller than its header', '00000004 6d646174'],
  ['exceeds the file', '000000ff 6d646174'],
])('stops at a box whose size %s', async (_description, invalidBox) => {
  const boxes = await listHexBoxes(`${FREE_BOX} ${invalidBox} ${FREE_BOX}`);

  expect(boxes).toEqual([{ type: 'free', start: 8, end: 12 }]);
});
