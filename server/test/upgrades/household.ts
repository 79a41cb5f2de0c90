import { randomUUID } from 'node:crypto';
import { importRates } from '../../src/modules/fx/service';
import { createCsv, importFile } from '../support/import-files';
import {
  addTestMember,
  createCategory,
  createExpense,
  createGroup,
  createRule,
  createSettlementInput,
  fetchPersonalLedger,
  postBatch,
  postJoin,
  type TestLedger,
} from '../support/ledger-fixtures';
import { createPhotoInput, postVideo, uploadPhoto } from '../support/media-files';
import { signUpAndOnboard, type EmailAccount } from '../support/sessions';
import type { TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

export interface Household {
  owner: EmailAccount;
  ledger: TestLedger;
  appliedMutation: object;
}

async function addExpenses(owner: EmailAccount, ledger: TestLedger): Promise<void> {
  const photoExpense = await createExpense(owner, ledger, {
    media: { ...(await uploadPhoto(owner)), fingerprint: 'fingerprint' },
    note: '라떼 "large" ☕\nsecond line',
    lat: 37.5665,
    lng: -122.4194,
    placeLabel: 'Café',
  });
  await owner
    .put(`/ledgers/${ledger.id}/day-covers/${photoExpense.date}`, { expenseId: photoExpense.id })
    .expect(200);
  const videoId = randomUUID();
  await postVideo(owner, videoId);
  await createExpense(owner, ledger, {
    media: { key: `${videoId}.mp4`, type: 'video', width: 720, height: 1280, durationSec: 2 },
  });
  await createExpense(owner, ledger, { media: createPhotoInput(), note: 'upload pending' });
  await createExpense(owner, ledger, { amount: '1.15', currency: 'USD' });
  await createExpense(owner, ledger, { amount: '86.40', currency: 'EUR', note: 'rate pending' });
  await createExpense(owner, ledger, { amount: '999999999999', date: '1990-01-01' });
  await importFile(owner, ledger, createCsv('date,amount,category', '2026-04-01,9000,Books'));
  const rule = await createRule(owner, ledger, { startDate: '2026-03-31' });
  await owner.post(`/recurring/${rule.id}/generate`, { throughDate: '2026-05-15' }).expect(200);
}

async function addMembers(
  server: TestServer,
  owner: EmailAccount,
  ledger: TestLedger,
): Promise<void> {
  const member = await createTestUser(server, {
    displayName: '준',
    referralCode: owner.profile.referralCode,
  });
  await postJoin(member, ledger.inviteCode).expect(200);
  await createExpense(member, ledger, { payerId: owner.profile.id });
  await member
    .post(`/ledgers/${ledger.id}/settlements`, createSettlementInput(member, owner.profile))
    .expect(201);

  const deletedGroup = await createGroup(member);
  await postJoin(owner, deletedGroup.inviteCode).expect(200);
  await member.delete(`/ledgers/${deletedGroup.id}`).expect(204);

  const formerMember = await addTestMember(server, ledger);
  await createExpense(formerMember, ledger);
  await formerMember.delete('/profile').expect(204);
}

/** Stores every kind of row that the API returns. */
export async function createHousehold(server: TestServer): Promise<Household> {
  const { db, clock } = server.dependencies;
  await importRates(db, [{ pair: 'USD/KRW', rate: '1350' }], clock.getNow());
  const owner = await signUpAndOnboard(server, { email: 'owner@example.com' });
  await owner.post('/billing/purchases', { receipt: 'fake-receipt/lifetime/1' }).expect(200);
  await createExpense(owner, await fetchPersonalLedger(owner));

  const ledger = await createGroup(owner);
  await addExpenses(owner, ledger);
  await addMembers(server, owner, ledger);
  const category = await createCategory(owner, ledger);
  const categoryAmounts = [{ categoryId: category.id, amount: '50000' }];
  await owner
    .put(`/ledgers/${ledger.id}/budgets/2026-05`, { amount: '900000', categoryAmounts })
    .expect(200);

  const { id } = await createExpense(owner, ledger);
  const appliedMutation = { type: 'delete', idempotencyKey: randomUUID(), id };
  await postBatch(owner, [appliedMutation]);
  return { owner, ledger, appliedMutation };
}
