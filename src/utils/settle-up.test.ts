import fc from 'fast-check';
import { sumMinorUnits } from './minor-units';
import { getBalances, listParticipantIds, listTransfers, sumPaidAmounts } from './settle-up';

const USER_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j'];
const userIdArbitrary = fc.constantFrom(...USER_IDS);
const minorUnitsArbitrary = fc.bigInt({ min: 1n, max: 10n ** 16n });
const monthArbitrary = fc.record({
  paidAmounts: fc
    .array(fc.tuple(userIdArbitrary, minorUnitsArbitrary))
    .map((entries) => new Map(entries)),
  participantIds: fc.subarray(USER_IDS, { minLength: 1 }),
  paidTransfers: fc.array(
    fc.record({
      fromUserId: userIdArbitrary,
      toUserId: userIdArbitrary,
      minorUnits: minorUnitsArbitrary,
    }),
  ),
});

test('has the member who paid less pay half of the difference', () => {
  const paidAmounts = new Map([
    ['mina', 1_012_300n],
    ['joon', 407_100n],
  ]);

  const transfers = listTransfers(getBalances(paidAmounts, ['joon', 'mina'], []));

  expect(transfers).toEqual([{ fromUserId: 'joon', toUserId: 'mina', minorUnits: 302_600n }]);
});

test('shows only the remaining difference after a settlement and a later edit', () => {
  const settlement = { fromUserId: 'joon', toUserId: 'mina', minorUnits: 5000n };

  const transfers = listTransfers(
    getBalances(new Map([['mina', 12_000n]]), ['joon', 'mina'], [settlement]),
  );

  expect(transfers).toEqual([{ ...settlement, minorUnits: 1000n }]);
});

test('gives an indivisible minor unit to the first participant', () => {
  const balances = getBalances(new Map([['c', 100n]]), ['a', 'b', 'c'], []);

  expect(Object.fromEntries(balances)).toEqual({ a: -34n, b: -33n, c: 67n });
});

test('counts as participants only those who were members in the month', () => {
  const members = [
    { userId: 'left-before', firstMonth: '2026-01', lastMonth: '2026-02' },
    { userId: 'left-during', firstMonth: '2026-01', lastMonth: '2026-03' },
    { userId: 'joined-during', firstMonth: '2026-03', lastMonth: null },
    { userId: 'joined-after', firstMonth: '2026-04', lastMonth: null },
  ];

  expect(listParticipantIds(members, '2026-03')).toEqual(['joined-during', 'left-during']);
});

test('leaves an expense with a pending rate out of the paid amounts', () => {
  const expenses = [
    { payerId: 'mina', amountInLedgerCurrency: '4.50' },
    { payerId: 'mina', amountInLedgerCurrency: null },
  ];

  expect(sumPaidAmounts(expenses, 'USD').get('mina')).toBe(450n);
});

test('keeps the sum of all balances at zero', () => {
  fc.assert(
    fc.property(monthArbitrary, ({ paidAmounts, participantIds, paidTransfers }) => {
      const balances = getBalances(paidAmounts, participantIds, paidTransfers);

      expect(sumMinorUnits([...balances.values()])).toBe(0n);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('clears every balance once the listed transfers are paid', () => {
  fc.assert(
    fc.property(monthArbitrary, ({ paidAmounts, participantIds, paidTransfers }) => {
      const transfers = listTransfers(getBalances(paidAmounts, participantIds, paidTransfers));

      const balances = getBalances(paidAmounts, participantIds, [...paidTransfers, ...transfers]);

      expect([...balances.values()].filter((balance) => balance !== 0n)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
