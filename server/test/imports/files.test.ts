import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@daytile/domain/limits';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import yazl from 'yazl';
import { parseFile } from '../../src/modules/imports/parsing/parse-file';
import { createCsv, parseResults } from '../support/import-files';
import { createJpeg } from '../support/media-files';

const LINES = [
  '날짜,분류,금액,내용',
  '2025-07-21,식비,9000,점심으로 먹은 김치찌개',
  '2025-07-22,교통,1400,집에 가는 버스',
];
const TEXT = LINES.join('\n');
const EXPECTED_RECORDS = [
  { date: '2025-07-21', amount: '9000', categoryName: '식비', note: '점심으로 먹은 김치찌개' },
  { date: '2025-07-22', amount: '1400', categoryName: '교통', note: '집에 가는 버스' },
];

function createWorkbookWithSheetXml(sheetXml: string): Promise<Buffer> {
  const archive = new yazl.ZipFile();
  const contentType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml';
  archive.addBuffer(
    Buffer.from(`<Types><Override ContentType="${contentType}"/></Types>`),
    '[Content_Types].xml',
  );
  archive.addBuffer(Buffer.from(sheetXml), 'xl/worksheets/sheet1.xml');
  archive.end();
  return buffer(archive.outputStream);
}

describe('CSV', () => {
  test.each([
    ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
    [
      'UTF-16LE and tabs',
      Buffer.from(iconv.encode(TEXT.replaceAll(',', '\t'), 'utf-16le', { addBOM: true })),
    ],
    ['UTF-16BE', Buffer.from(iconv.encode(TEXT, 'utf-16be', { addBOM: true }))],
    ['CP949', Buffer.from(iconv.encode(TEXT, 'cp949'))],
    ['decomposed Hangul', Buffer.from(TEXT.normalize('NFD'))],
    ['no-break spaces', Buffer.from(TEXT.replaceAll(' ', '\u00A0'))],
    ['semicolons', Buffer.from(TEXT.replaceAll(',', ';'))],
    ['spaces after commas', Buffer.from(TEXT.replaceAll(',', ', '))],
    ['CRLF and empty rows', Buffer.from(LINES.join('\r\n,,,\r\n\r\n'))],
    ['a title above the header', createCsv('7월 가계부; 우리 집', '', ...LINES)],
  ])('reads a file with %s like a clean one', async (_description, file) => {
    expect(await parseResults(file)).toMatchObject(EXPECTED_RECORDS);
  });

  test('tells a semicolon separator from decimal commas', async () => {
    const file = createCsv('DATE;AMOUNT', '2025-07-21;3,20', '2025-07-22;4,10');

    expect(await parseResults(file, 'EUR')).toMatchObject([{ amount: '3.20' }, { amount: '4.10' }]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { rows } = await parseFile(
      createCsv('Title', '', 'Date,Amount', '', '2025-07-21,1'),
      'KRW',
      {},
    );

    expect(rows).toMatchObject([{ rowNumber: 5 }]);
  });

  test('does not count blank lines against the row limit', async () => {
    const file = createCsv(TEXT, '\n'.repeat(2 * MAX_IMPORT_ROW_COUNT));

    expect(await parseResults(file)).toHaveLength(2);
  });

  test('removes NUL characters from text', async () => {
    const file = createCsv(...LINES, '2025-07-23,식비,100,a\0b');

    expect((await parseResults(file)).at(-1)).toMatchObject({ note: 'ab' });
  });
});

describe('column mapping', () => {
  const columns = { date: 1, amount: 2, note: 0, currency: null, category: null };

  test('asks for the columns when the header names are unknown', async () => {
    const { question } = await parseFile(
      createCsv('What,When,How much', 'Tea,2025-07-21,300'),
      'KRW',
      {},
    );

    expect(question).toEqual({ kind: 'columns' });
  });

  test.each([
    ['an unknown header', createCsv('What,When,How much', 'Tea,2025-07-21,300')],
    ['no header', createCsv('Tea,2025-07-21,300')],
  ])('reads a file with %s through the given columns', async (_description, file) => {
    const results = await parseResults(file, 'KRW', { columns });

    expect(results).toMatchObject([{ date: '2025-07-21', amount: '300', note: 'Tea' }]);
  });
});

describe('workbook', () => {
  test('reads date and number cells', async () => {
    const file = await writeExcelFile([
      ['Date', 'Amount'],
      [{ value: new Date('2025-02-01T23:30:00Z'), format: 'dd/mm/yyyy hh:mm' }, 0.1 + 0.2],
    ]).toBuffer();

    expect(await parseResults(file, 'EUR')).toMatchObject([{ date: '2025-02-01', amount: '0.30' }]);
  });

  test.each([
    [undefined, '100'],
    [2, '200'],
  ])('reads the sheet for sheetIndex %s', async (sheetIndex, amount) => {
    const file = await writeExcelFile([
      { sheet: 'Summary', data: [['Our spending']] },
      {
        sheet: 'July',
        data: [
          ['Date', 'Amount'],
          ['2025-07-21', 100],
        ],
      },
      {
        sheet: 'August',
        data: [
          ['Date', 'Amount'],
          ['2025-08-21', 200],
        ],
      },
    ]).toBuffer();

    expect(await parseResults(file, 'KRW', { sheetIndex })).toMatchObject([{ amount }]);
  });
});

test.each<[string, string, () => Buffer | Promise<Buffer>]>([
  ['an empty file', 'import_empty', () => Buffer.alloc(0)],
  ['a header without rows', 'import_empty', () => createCsv('Date,Amount')],
  ['a photo', 'import_file_type', createJpeg],
  ['an unclosed quote', 'import_csv_syntax', () => createCsv('Date,Amount', '2025-07-21,"100')],
  ['a damaged workbook', 'import_unreadable', () => createWorkbookWithSheetXml('<worksheet')],
  [
    'one row too many',
    'import_row_limit',
    () => Buffer.from(`Date,Amount${'\n1,1'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`),
  ],
  [
    'a workbook that unpacks past the limit',
    'import_size_limit',
    () => createWorkbookWithSheetXml(' '.repeat(MAX_IMPORT_BYTES)),
  ],
  [
    'a workbook with one far-off cell',
    'import_row_limit',
    () => createWorkbookWithSheetXml('<c r="XFD1048576"/>'),
  ],
])('refuses %s with %s', async (_description, code, createFile) => {
  await expect(parseFile(await createFile(), 'KRW', {})).rejects.toMatchObject({ code });
});
