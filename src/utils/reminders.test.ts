import { listReminders } from './reminders';

const NOW = new Date(2026, 4, 15, 12, 0);
const DAILY = { dailyTime: '21:00', hasEntryToday: false, trialEndsAt: null };

test('reminds today at the chosen time', () => {
  expect(listReminders(DAILY, NOW)[0]?.date).toEqual(new Date(2026, 4, 15, 21, 0));
});

test('skips today when it has an entry', () => {
  expect(listReminders({ ...DAILY, hasEntryToday: true }, NOW)[0]?.date).toEqual(
    new Date(2026, 4, 16, 21, 0),
  );
});

test('starts tomorrow when the chosen time has passed', () => {
  expect(listReminders({ ...DAILY, dailyTime: '08:30' }, NOW)[0]?.date).toEqual(
    new Date(2026, 4, 16, 8, 30),
  );
});

test('reminds one day before the trial ends', () => {
  const trialEndsAt = new Date(2026, 4, 20, 10, 0).toISOString();

  expect(listReminders({ ...DAILY, dailyTime: null, trialEndsAt }, NOW)).toEqual([
    { type: 'trial', date: new Date(2026, 4, 19, 10, 0) },
  ]);
});
