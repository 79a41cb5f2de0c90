import { describe, expect, test } from 'vitest';
import { parseFile } from '../../src/modules/imports/parsing/parse-file';
import { createCsv, parseResults } from '../support/import-files';

function createSheet(...rows: [date: string, amount: string][]): Buffer {
  return createCsv('Date,Amount', ...rows.map(([date, amount]) => `"${date}","${amount}"`));
}

describe('dates', () => {
  test.each([
    '2025-07-21',
    '2025/7/21',
    '2025. 7. 21.',
    '2025년 7월 21일 (월)',
    '2025. 7. 21. 오후 3:05:00',
    '20250721',
    '21/07/2025',
    '7/21/2025 3:05 PM',
    '7/21/25',
    '21 July 2025',
    '21-Jul-25',
    'Mon, Jul 21st, 2025',
    '2025-07-21T23:30:00-08:00',
    'mar. 21/07/2025',
    '2025/07/21 PM 3:05',
    '2025년 7월 21일 15시 30분',
    '45859',
  ])('reads %s as 2025-07-21', async (text) => {
    expect(await parseResults(createSheet([text, '100']))).toMatchObject([{ date: '2025-07-21' }]);
  });

  test('applies the order of an unambiguous date to the whole column', async () => {
    const file = createSheet(['01/02/2025', '100'], ['01/25/2025', '100']);

    expect(await parseResults(file)).toMatchObject([
      { date: '2025-01-02' },
      { date: '2025-01-25' },
    ]);
  });

  test('asks for the order when every date reads both ways', async () => {
    const { question, rows } = await parseFile(createSheet(['01/02/2025', '100']), 'KRW', {});

    expect(rows).toEqual([]);
    expect(question).toEqual({
      kind: 'dateOrder',
      rowNumber: 2,
      text: '01/02/2025',
      choices: [
        { value: 'dmy', reading: '2025-02-01' },
        { value: 'mdy', reading: '2025-01-02' },
      ],
    });
  });

  test('asks whether a two-digit year comes first or last', async () => {
    const { question } = await parseFile(createSheet(['25.07.21', '100']), 'KRW', {});

    expect(question).toMatchObject({
      choices: [{ reading: '2021-07-25' }, { reading: '2025-07-21' }],
    });
  });

  test('uses the given dateOrder', async () => {
    const results = await parseResults(createSheet(['01/02/2025', '100']), 'KRW', {
      dateOrder: 'mdy',
    });

    expect(results).toMatchObject([{ date: '2025-01-02' }]);
  });
});

describe('amounts', () => {
  test.each([
    '1250.5',
    '1250,50',
    '1,250.50',
    '1.250,50',
    '1 250,50 €',
    "1'250.50",
    '€1,250.50',
    'eur 1250.50',
    '1.2505E+3',
    '1250.4999999999998',
  ])('reads %s as 1250.50 EUR', async (text) => {
    const results = await parseResults(createSheet(['2025-07-21', text]), 'EUR');

    expect(results).toMatchObject([{ amount: '1250.50', currency: 'EUR' }]);
  });

  test.each([
    '4,500',
    '4.500',
    '₩4,500',
    '4,500원',
    '\\4,500',
    '4500.00',
    '(4,500)',
    '−4500',
    '４５００',
  ])('reads %s as 4500 KRW', async (text) => {
    const results = await parseResults(createSheet(['2025-07-21', text]));

    expect(results).toMatchObject([{ amount: '4500', currency: 'KRW' }]);
  });

  test('applies the separator of an unambiguous amount to the whole column', async () => {
    const file = createSheet(['2025-07-21', '1.250'], ['2025-07-21', '3,20']);

    expect(await parseResults(file, 'EUR')).toMatchObject([
      { amount: '1250.00' },
      { amount: '3.20' },
    ]);
  });

  test('asks for the decimal separator when no amount shows it', async () => {
    const { question } = await parseFile(createSheet(['2025-07-21', '1.250']), 'EUR', {});

    expect(question).toMatchObject({
      kind: 'decimalSeparator',
      choices: [
        { value: '.', reading: '1.25' },
        { value: ',', reading: '1250' },
      ],
    });
  });

  test.each([
    ['KRW', 'USD'],
    ['CAD', 'CAD'],
  ] as const)('reads $ in a %s ledger as %s', async (ledgerCurrency, currency) => {
    const results = await parseResults(createSheet(['2025-07-21', '$5']), ledgerCurrency);

    expect(results).toMatchObject([{ currency }]);
  });

  test.each(['chf', 'CHF.', 'Fr.'])('reads the currency cell %s as CHF', async (text) => {
    const results = await parseResults(createCsv('Date,Amount,Currency', `2025-07-21,5,${text}`));

    expect(results).toMatchObject([{ currency: 'CHF' }]);
  });

  test.each(['Amount (GBP)', 'Amount [£]', 'Cost in GBP'])(
    'takes the currency from the header %s',
    async (header) => {
      const columns = { date: 0, amount: 1, currency: null, category: null, note: null };

      const results = await parseResults(createCsv(`Date,${header}`, '2025-07-21,5'), 'KRW', {
        columns,
      });

      expect(results).toMatchObject([{ amount: '5.00', currency: 'GBP' }]);
    },
  );

  test.each(['Amount (SEK)', '금액(천원)'])(
    'skips the amounts under the header %s',
    async (header) => {
      const results = await parseResults(createCsv(`Date,${header}`, '2025-07-21,120'));

      expect(results).toEqual(['currency_unsupported']);
    },
  );

  test.each(['3만원', '12k', '€5'])(
    'skips the amount %s beside the currency cell KRW',
    async (text) => {
      const results = await parseResults(
        createCsv('Date,Amount,Currency', `2025-07-21,${text},KRW`),
      );

      expect(results).toEqual(['currency_unsupported']);
    },
  );

  test('reads the sign beside an amount as the currency of its currency cell', async () => {
    const results = await parseResults(createCsv('Date,Amount,Currency', '2025-07-21,$5,CAD'));

    expect(results).toMatchObject([{ amount: '5.00', currency: 'CAD' }]);
  });

  test('does not read a currency in parentheses as a negative amount', async () => {
    const file = createSheet(['2025-07-21', '4500 (KRW)'], ['2025-07-21', '100']);

    expect(await parseResults(file)).toMatchObject([{ amount: '4500' }, { amount: '100' }]);
  });

  test('skips an unquoted 4,500 that shifts only an empty cell out of the row', async () => {
    const file = createCsv('Date,Amount,Note', '2025-07-21,4,500,', '2025-07-22,100,Tea,');

    expect(await parseResults(file)).toMatchObject(['extra_cells', { amount: '100' }]);
  });

  test('keeps reading thousands in a KRW column that has one mistyped amount', async () => {
    const file = createSheet(
      ['2025-07-21', '4,500'],
      ['2025-07-21', '9,000'],
      ['2025-07-21', '4,50'],
    );

    expect(await parseResults(file)).toMatchObject([
      { amount: '4500' },
      { amount: '9000' },
      'amount_precision',
    ]);
  });

  test('asks for the decimal separator when only a converted amount is ambiguous', async () => {
    const file = createCsv('Date,Amount,Currency,USD', '2025-07-21,5000,KRW,3.704');

    const { question } = await parseFile(file, 'USD', {});

    expect(question).toMatchObject({ kind: 'decimalSeparator', text: '3.704' });
  });
});

test.each([
  ['2025-02-30,100', 'date_invalid'],
  ['7월 21일 15시,100', 'date_invalid'],
  ['Jul 21 10 AM,100', 'date_invalid'],
  ['1989-12-31,100', 'date_range'],
  ['2025-07-21,unknown', 'amount_invalid'],
  ['2025-07-21,1.2.3', 'amount_invalid'],
  ['2025-07-21,0', 'amount_range'],
  ['2025-07-21,1000000000000', 'amount_range'],
  ['2025-07-21,10.50', 'amount_precision'],
  ['2025-07-21,₹100', 'currency_unsupported'],
  ['2025-07-21,4,500', 'extra_cells'],
  ['Total,100', 'total'],
  ['Date,Amount', 'header'],
])('skips the row %s with reason %s', async (line, reason) => {
  expect(await parseResults(createCsv('Date,Amount', line))).toEqual([reason]);
});
