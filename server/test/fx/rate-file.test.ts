import { expect, test } from 'vitest';
import { parseRateFile } from '../../src/modules/fx/rate-file';

test('reads a file with a byte order mark, a header, mixed line ends and blank lines', () => {
  const entries = parseRateFile('\uFEFFpair,rate\r\nUSD/KRW, 1350\r\n\n"EUR/USD",1.08\n');

  expect(entries).toEqual([
    { pair: 'USD/KRW', rate: '1350' },
    { pair: 'EUR/USD', rate: '1.08' },
  ]);
});

test.each([
  ['USD/XXX,2', 'line 3: pair "USD/XXX" must be two different supported currencies'],
  ['EUR/EUR,1', 'line 3: pair "EUR/EUR" must be two different supported currencies'],
  ['EUR/KRW,0', 'line 3: rate "0" must be a decimal number greater than 0'],
  ['EUR/KRW,1e3', 'line 3: rate "1e3" must be a decimal number greater than 0'],
  ['EUR/KRW,1,450', 'line 3: expected 2 fields (pair,rate), received 3'],
  ['USD/KRW,1400', 'line 3: pair USD/KRW is repeated'],
  ['"EUR/KRW,1450', 'line 3: Quote Not Closed'],
])('names the line of %s', (line, expectedMessage) => {
  expect(() => parseRateFile(`USD/KRW,1350\n\n${line}`)).toThrow(expectedMessage);
});

test('refuses a file without rates', () => {
  expect(() => parseRateFile('pair,rate\n')).toThrow('the file has no rates');
});
