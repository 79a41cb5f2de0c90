import { eq } from 'drizzle-orm';
import { users } from '../../src/db/schema/users';
import type { ApiClient } from '../support/api-client';
import { addTestMember, createGroupFixture, type TestLedger } from '../support/ledger-fixtures';
import type { TestServer } from '../support/test-server';
import { createTestUser, type TestUser } from '../support/test-user';

export const ROLES = [
  'anonymous',
  'nonMember',
  'removedMember',
  'member',
  'author',
  'owner',
  'expired',
] as const;

export type Role = (typeof ROLES)[number];

/** A group in which `author`, an ordinary member, creates the rows that an operation targets. */
export interface Scenario {
  server: TestServer;
  ledger: TestLedger;
  owner: TestUser;
  author: TestUser;
}

export async function createScenario(server: TestServer): Promise<Scenario> {
  const { owner, member: author, ledger } = await createGroupFixture(server);
  return { server, ledger, owner, author };
}

/**
 * The removed member is the former author and the expired user is the owner: each would otherwise
 * be allowed, so a refusal shows the effect of the removal or the expiry alone.
 */
export async function createActor(
  { server, ledger, owner, author }: Scenario,
  role: Role,
): Promise<ApiClient> {
  switch (role) {
    case 'anonymous':
      return server.anonymous;
    case 'nonMember':
      return createTestUser(server);
    case 'removedMember':
      await owner.delete(`/ledgers/${ledger.id}/members/${author.id}`).expect(204);
      return author;
    case 'member':
      return addTestMember(server, ledger);
    case 'author':
      return author;
    case 'owner':
      return owner;
    case 'expired':
      await server.dependencies.db
        .update(users)
        .set({ trialEndsAt: new Date('2026-01-01') })
        .where(eq(users.id, owner.id));
      return owner;
  }
}
