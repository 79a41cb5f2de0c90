import { createMemoryFile } from '../../test/fakes/services';
import { readMovieBox } from './movie-box';

const MOVIE_BOX = '000000106d6f6f760000000866726565';

async function readHexMovieBox(hex: string): Promise<string | null> {
  const bytes = await readMovieBox(createMemoryFile(Buffer.from(hex, 'hex')));
  return bytes && Buffer.from(bytes).toString('hex');
}

test('finds the movie box after media data with a 64-bit size', async () => {
  const movieBox = await readHexMovieBox(`000000016d6461740000000000000012ffff${MOVIE_BOX}`);

  expect(movieBox).toBe(MOVIE_BOX);
});

test.each([
  ['is smaller than its header', '000000046d646174'],
  ['exceeds the file', '000000ff6d646174'],
])('returns null after a box whose size %s', async (_description, invalidBox) => {
  expect(await readHexMovieBox(invalidBox + MOVIE_BOX)).toBeNull();
});
