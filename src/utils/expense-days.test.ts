import { listDaysNewestFirst } from './expense-days';

test('lists dates and the expenses of each date from newest to oldest', () => {
  const breakfast = { date: '2026-01-30', createdAt: '2026-01-30T08:00:00.000Z' };
  const dinner = { date: '2026-01-30', createdAt: '2026-01-30T19:00:00.000Z' };
  const rent = { date: '2026-02-01', createdAt: '2026-01-15T00:00:00.000Z' };

  expect(listDaysNewestFirst([breakfast, rent, dinner])).toEqual([
    { date: '2026-02-01', expenses: [rent] },
    { date: '2026-01-30', expenses: [dinner, breakfast] },
  ]);
});
