import { generateOccurrencesJob } from '../../src/modules/recurring/jobs';
import type { Rule } from '../../src/modules/recurring/schemas';
import { fetchExpenses, type TestLedger } from '../support/ledger-fixtures';
import type { TestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

export async function generateOccurrencesThrough(
  user: TestUser,
  rule: Rule,
  throughDate: string,
): Promise<void> {
  await user.post(`/recurring/${rule.id}/generate`, { throughDate }).expect(200);
}

export function runJobAt(server: TestServer, instant: string): Promise<void> {
  server.clock.setNow(instant);
  return generateOccurrencesJob.run(server.dependencies);
}

export async function fetchDates(user: TestUser, ledger: TestLedger): Promise<string[]> {
  return (await fetchExpenses(user, ledger)).map(({ date }) => date);
}
