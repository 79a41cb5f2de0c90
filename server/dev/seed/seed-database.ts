import {
  addMonthsToMonth,
  type DateRange,
  formatLocalDate,
  getMonthOfDate,
  parseLocalDate,
} from '@daytile/domain/dates';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { getFirstRow } from '../../src/db/client';
import type { User } from '../../src/db/schema/users';
import type { Dependencies } from '../../src/dependencies';
import { findUserByIdentity } from '../../src/modules/auth/accounts';
import { importRates } from '../../src/modules/fx/service';
import { listLedgers } from '../../src/modules/ledgers/queries';
import { createAccount, createInvitees, setTrialEnd } from './accounts';
import { createExpenses } from './expenses';
import { createHousehold } from './household';
import { SEED_LOGINS } from './logins';
import { listPhotoPurchases } from './photo-purchases';
import { DRAWN_PURCHASES, type Purchase } from './purchases';
import { createTimeline, HOUSEHOLD_DAY_PATTERN, PERSONAL_DAY_PATTERN } from './timeline';

const PAST_MONTH_COUNT = 3;
const TRIAL_HOURS_LEFT = 5 * 24;
const PERSONAL_IMAGE_COUNT = 5;

const SAMPLE_RATES = [
  { pair: 'USD/KRW', rate: '1350' },
  { pair: 'EUR/KRW', rate: '1470' },
  { pair: 'JPY/KRW', rate: '9.1' },
  { pair: 'GBP/KRW', rate: '1720' },
  { pair: 'CNY/KRW', rate: '187' },
];

async function createPersonalExpenses(
  dependencies: Dependencies,
  user: User,
  range: DateRange,
  purchases: readonly Purchase[],
): Promise<void> {
  const { ledgers } = await listLedgers(dependencies.db, user.id);
  await createExpenses(dependencies, {
    id: getFirstRow(ledgers.filter(({ kind }) => kind === 'personal')).id,
    name: `personal/${user.email}`,
    timeline: createTimeline(range, PERSONAL_DAY_PATTERN, purchases.slice(0, PERSONAL_IMAGE_COUNT)),
    getAuthor: () => user,
  });
}

/** Fills the database with a sample household, unless it has one. */
export async function seedDatabase(
  dependencies: Dependencies,
  photoDirectory = process.env.SEED_PHOTO_DIRECTORY,
): Promise<void> {
  const { db, clock } = dependencies;
  if (await findUserByIdentity(db, { authProvider: 'email', subject: SEED_LOGINS.owner.email }))
    return;

  const purchases = photoDirectory ? await listPhotoPurchases(photoDirectory) : DRAWN_PURCHASES;
  const now = clock.getNow();
  const today = formatLocalDate(now);
  const range = {
    from: `${addMonthsToMonth(getMonthOfDate(today), -PAST_MONTH_COUNT)}-01`,
    to: today,
  };

  async function createLogin(role: keyof typeof SEED_LOGINS): Promise<User> {
    const user = await createAccount(dependencies, SEED_LOGINS[role], parseLocalDate(range.from));
    return setTrialEnd(dependencies, user, addHours(now, TRIAL_HOURS_LEFT));
  }

  const [owner, member, expiredUser] = await Promise.all([
    createLogin('owner'),
    createLogin('member'),
    createLogin('expired'),
    importRates(db, SAMPLE_RATES, subHours(now, 1)),
  ]);
  await Promise.all([
    createExpenses(dependencies, {
      id: await createHousehold(dependencies, { owner, member }, range),
      name: 'household',
      timeline: createTimeline(range, HOUSEHOLD_DAY_PATTERN, purchases),
      getAuthor: ({ note }) => (note.length % 2 === 0 ? owner : member),
    }),
    createPersonalExpenses(dependencies, owner, range, purchases),
    createPersonalExpenses(dependencies, expiredUser, range, purchases),
    createInvitees(dependencies, owner),
  ]);
  await setTrialEnd(dependencies, expiredUser, subHours(now, 1));
}
