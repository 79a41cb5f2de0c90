import iconv, { type Encoding } from 'iconv-lite';
import { expect, test } from 'vitest';
import { parseFile } from '../../src/modules/imports/parsing/parse-file';
import { parseResults } from '../support/import-files';

const MEGABYTE_OF_ASCII_NOTES = Array<string>(5000).fill('Lunch '.repeat(33));

function encodeNotes(notes: string[], encoding: Encoding, addBOM = false): Buffer {
  const lines = ['Date,Amount,Note', ...notes.map((note) => `2025-07-21,4500,${note}`)];
  return Buffer.from(iconv.encode(lines.join('\r\n'), encoding, { addBOM }));
}

test.each<[Encoding, string]>([
  ['utf-8', 'Café'],
  ['utf-8', '밥'],
  ['utf-16le', '밥'],
  ['cp1252', 'Café'],
  ['cp1252', '5 €'],
  ['cp1252', '£5'],
  ['cp1252', 'Größe'],
  ['cp1252', 'Mom’s'],
])('reads a short %s file whose only non-ASCII text is %s', async (encoding, note) => {
  expect(await parseResults(encodeNotes([note], encoding))).toMatchObject([{ note }]);
});

test.each(['utf-16le', 'utf-16be'] as const)(
  'follows the byte order mark of %s',
  async (encoding) => {
    expect(await parseResults(encodeNotes(['밥'], encoding, true))).toMatchObject([{ note: '밥' }]);
  },
);

test.each(['똠얌꿍', '커피샾', '햏'])(
  'reads %s, which CP949 has and EUC-KR lacks',
  async (note) => {
    const file = encodeNotes(['점심으로 먹은 김치찌개', '집에 가는 버스', note], 'cp949');

    expect((await parseResults(file)).at(-1)).toMatchObject({ note });
  },
);

test.each([
  ['one syllable', ['밥']],
  ['bytes that are also valid UTF-8', ['책']],
  ['Korean after a megabyte of ASCII', [...MEGABYTE_OF_ASCII_NOTES, '점심 김치찌개']],
])('offers the Korean reading of a CP949 file with %s', async (_description, notes) => {
  const { encoding } = await parseFile(encodeNotes(notes, 'cp949'), 'KRW', {});

  expect(encoding?.choices).toContainEqual({ value: 'euc-kr', reading: notes.at(-1) });
});

test('reads the rows in options.encoding', async () => {
  const results = await parseResults(encodeNotes(['밥'], 'cp949'), 'KRW', { encoding: 'euc-kr' });

  expect(results).toMatchObject([{ note: '밥' }]);
});

test('names the encoding that it read', async () => {
  const { encoding } = await parseFile(encodeNotes(['Café'], 'cp1252'), 'KRW', {});

  expect(encoding?.value).toBe('windows-1252');
});

test('reads a cell at the start of the file for the choices', async () => {
  const { encoding } = await parseFile(Buffer.from('날짜,금액\n2025-07-21,4500'), 'KRW', {});

  expect(encoding?.choices).toContainEqual({ value: 'utf-8', reading: '날짜' });
});

test.each([
  ['ASCII', encodeNotes(['Tea'], 'ascii')],
  ['UTF-8 with a byte order mark', encodeNotes(['밥'], 'utf-8', true)],
  ['UTF-16', encodeNotes(['밥'], 'utf-16le')],
])('offers no other encoding for %s', async (_description, file) => {
  expect((await parseFile(file, 'KRW', {})).encoding).toBeNull();
});
