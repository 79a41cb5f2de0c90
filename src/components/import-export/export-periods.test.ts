import { changeRangeEnd, getExportRange } from './export-periods';

const RANGE = { from: '2026-03-10', to: '2026-03-20' };

test('takes all of February as the last month on 31 March', () => {
  expect(getExportRange('lastMonth', '2026-03-31', RANGE)).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('moves the end of a range when the start passes it', () => {
  expect(changeRangeEnd(RANGE, 'from', '2026-04-01')).toEqual({
    from: '2026-04-01',
    to: '2026-04-01',
  });
});

test('moves the start of a range when the end precedes it', () => {
  expect(changeRangeEnd(RANGE, 'to', '2026-03-01')).toEqual({
    from: '2026-03-01',
    to: '2026-03-01',
  });
});
