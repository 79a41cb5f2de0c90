import { expect, test } from 'vitest';
import { createCsv, parseResults } from '../support/import-files';

test('reads Money Manager expenses and skips income, transfers and unknown types', async () => {
  const file = createCsv(
    'Period,Accounts,Category,Subcategory,Note,KRW,Income/Expense,Description,Amount,Currency,Accounts',
    '21/07/2025 12:30:00,Cash,Food,Lunch,Noodles,9000,Expense,extra spicy,9000,KRW,9000',
    '22/07/2025 08:00:00,Bank,Bonus,,,70000,Income,,70000,KRW,70000',
    '23/07/2025 08:00:00,Bank,Cash,,,5000,Transfer-In,,5000,KRW,5000',
    '24/07/2025 08:00:00,Bank,Cash,,,5000,Korrektur,,5000,KRW,5000',
  );

  expect(await parseResults(file)).toMatchObject([
    { date: '2025-07-21', amount: '9000', categoryName: 'Food', note: 'Noodles · extra spicy' },
    'income',
    'transfer',
    'type_unknown',
  ]);
});

test('reads a Money Manager file by position when its header language is unknown', async () => {
  const file = createCsv(
    'Zeitraum,Konten,Kat.,Unterkat.,Inhalt,EUR,Ein/Aus,Text,Wert,Valuta,Konten',
    '21.07.2025,Bar,Essen,,Brot,3.2,Ausgabe,,3.2,EUR,3.2',
  );

  expect(await parseResults(file, 'EUR')).toMatchObject([{ amount: '3.20', note: 'Brot' }]);
});

test("takes the rate from Money Manager's main-currency column", async () => {
  const file = createCsv(
    '기간,자산,분류,소분류,내용,KRW,수입/지출,메모,금액,화폐,자산',
    '2025/07/21,현금,여행,,기념품,27600,지출,,20.00,USD,20.00',
  );

  expect(await parseResults(file)).toMatchObject([
    { amount: '20.00', currency: 'USD', fxRate: '1380' },
  ]);
});

const MONEFY_HEADER = 'date,account,category,amount,currency,converted amount,currency,description';

test('reads negative Monefy amounts as expenses and skips income and transfers', async () => {
  const file = createCsv(
    MONEFY_HEADER,
    '7/21/2025,Wallet,Pets,"-1,900",JPY,"-17,100",KRW,Cat food',
    '7/22/2025,Wallet,Gifts,"8,000",KRW,"8,000",KRW,',
    `7/23/2025,Wallet,To 'Savings',"-6,000",KRW,"-6,000",KRW,`,
  );

  expect(await parseResults(file)).toMatchObject([
    { date: '2025-07-21', amount: '1900', currency: 'JPY', fxRate: '9', note: 'Cat food' },
    'income',
    'transfer',
  ]);
});

test("ignores a converted amount that is not in the ledger's currency", async () => {
  const file = createCsv(MONEFY_HEADER, '21.07.2025,Wallet,Pets,-1900,JPY,-11.5,EUR,');

  expect(await parseResults(file)).toMatchObject([{ currency: 'JPY', fxRate: null }]);
});

test('reads Splitwise costs and skips payments and the total balance', async () => {
  const file = createCsv(
    'Date,Description,Category,Cost,Currency,Ana,Ben',
    '2025-07-21,Paint,Home,18000.00,KRW,9000.00,-9000.00',
    '2025-07-22,Ben paid Ana,Payment,9000.00,KRW,-9000.00,9000.00',
    '2025-07-30,Total balance, , ,KRW,0.00,0.00',
  );

  expect(await parseResults(file)).toMatchObject([
    { amount: '18000', note: 'Paint' },
    'transfer',
    'total',
  ]);
});

test('reads Cashew rows with multi-line notes and skips unpaid and income rows', async () => {
  const file = createCsv(
    'account,amount,currency,title,note,date,income,type,category name,subcategory name',
    'Bank,-12.5,USD,Lamp,"for the\r\ndesk",2025-07-21 18:00:00.000,false,null,Home,',
    'Bank,,USD,Gym,,2025-08-01 00:00:00.000,false,upcoming,Sport,',
    'Bank,40.0,USD,Sold chair,,2025-07-23 09:00:00.000,true,null,Home,',
  );

  expect(await parseResults(file, 'USD')).toMatchObject([
    { amount: '12.50', categoryName: 'Home', note: 'Lamp · for the\ndesk' },
    'unpaid',
    'income',
  ]);
});

test('reads the more frequent sign of a plain sheet as expenses', async () => {
  const file = createCsv('Date,Amount', '2025-07-21,-100', '2025-07-22,-200', '2025-07-23,900');

  expect(await parseResults(file)).toMatchObject([{ amount: '100' }, { amount: '200' }, 'income']);
});

test('lets expenseSign override the more frequent sign', async () => {
  const file = createCsv('Date,Amount', '2025-07-21,-100', '2025-07-22,-200', '2025-07-23,900');

  const results = await parseResults(file, 'KRW', { expenseSign: 'positive' });

  expect(results).toMatchObject(['income', 'income', { amount: '900' }]);
});
