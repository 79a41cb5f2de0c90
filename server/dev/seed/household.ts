import type { DefaultCategoryKey } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import {
  addDaysToDate,
  type DateRange,
  getMonthOfDate,
  parseLocalDate,
} from '@daytile/domain/dates';
import { subDays } from 'date-fns/subDays';
import type { User } from '../../src/db/schema/users';
import type { Dependencies } from '../../src/dependencies';
import { saveBudget } from '../../src/modules/budgets/service';
import { createGroup, regenerateInviteCode } from '../../src/modules/groups/service';
import { addMember } from '../../src/modules/ledgers/service';
import { createRule, generateRuleOccurrences } from '../../src/modules/recurring/service';
import { createSeedId, loadCategoryIdLookup } from './ids';

interface RuleTemplate {
  name: string;
  categoryKey: DefaultCategoryKey;
  amount: string;
  currency: CurrencyCode;
  dayOfMonth: number;
  author: 'owner' | 'member';
}

const RULES: RuleTemplate[] = [
  {
    name: 'Rent',
    categoryKey: 'housing',
    amount: '750000',
    currency: 'KRW',
    dayOfMonth: 1,
    author: 'owner',
  },
  {
    name: 'Internet and phones',
    categoryKey: 'bills',
    amount: '89000',
    currency: 'KRW',
    dayOfMonth: 8,
    author: 'member',
  },
  {
    name: 'Music streaming',
    categoryKey: 'fun',
    amount: '10.99',
    currency: 'USD',
    dayOfMonth: 21,
    author: 'member',
  },
];

/** Creates the group with its member, rules and budget, and returns its id. */
export function createHousehold(
  { db, clock }: Dependencies,
  usersByRole: Record<RuleTemplate['author'], User>,
  { from, to }: DateRange,
): Promise<string> {
  const { owner, member } = usersByRole;
  const now = clock.getNow();
  const createdAt = parseLocalDate(from);
  return db.transaction(async (tx) => {
    const { id: ledgerId } = await createGroup(
      tx,
      owner,
      { name: 'Our home', currency: 'KRW' },
      createdAt,
    );
    await addMember(tx, ledgerId, member.id, createdAt);
    await regenerateInviteCode(tx, owner.id, ledgerId, subDays(now, 1));
    const getCategoryId = await loadCategoryIdLookup(tx, ledgerId);

    for (const { categoryKey, dayOfMonth, author, ...fields } of RULES) {
      const rule = {
        ...fields,
        id: createSeedId(`rule/${fields.name}`),
        ledgerId,
        categoryId: getCategoryId(categoryKey),
        interval: 'monthly' as const,
        startDate: addDaysToDate(from, dayOfMonth - 1),
        isFixed: true,
      };
      await createRule(tx, usersByRole[author], rule, now);
      await generateRuleOccurrences(tx, usersByRole[author].id, rule.id, to, now);
    }

    await saveBudget(tx, owner.id, {
      ledgerId,
      month: getMonthOfDate(from),
      amount: '2000000',
      categoryAmounts: [
        { categoryId: getCategoryId('food'), amount: '300000' },
        { categoryId: getCategoryId('cafe'), amount: '60000' },
        { categoryId: getCategoryId('groceries'), amount: '250000' },
      ],
    });
    return ledgerId;
  });
}
