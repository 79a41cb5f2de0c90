import { createHmac } from 'node:crypto';
import type { Transaction } from '../../db/client';
import { identityHashes } from '../../db/schema/referrals';
import type { User } from '../../db/schema/users';
import type { Keys } from '../auth/secrets';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Reduces the aliases of one mailbox to one address: `+tag` anywhere, and dots at Gmail. */
function normalizeEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const mailbox = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${mailbox.replaceAll('.', '')}@gmail.com`
    : `${mailbox}@${domain}`;
}

/** Stores the hashes of the user's identifiers and returns whether any was stored before. */
export async function recordIdentity(
  tx: Transaction,
  keys: Keys,
  { authProvider, subject, email }: User,
  installationId: string | undefined,
): Promise<{ isDuplicate: boolean }> {
  const identifiers = [`subject:${authProvider}:${subject}`];
  if (email) identifiers.push(`email:${normalizeEmail(email)}`);
  if (installationId) identifiers.push(`installation:${installationId}`);
  const rows = identifiers.map((identifier) => ({
    hash: createHmac('sha256', keys.identityHashing).update(identifier).digest('base64url'),
  }));
  const newRows = await tx.insert(identityHashes).values(rows).onConflictDoNothing().returning();
  return { isDuplicate: newRows.length < rows.length };
}
