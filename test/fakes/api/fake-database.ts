import { EventEmitter } from 'node:events';

import type { FxRate, Ledger, LedgerList, ProblemCode, Profile } from '@/api/types';

import { FakeLedger, type RowLists } from './fake-ledger';
import { createLedgerRow, createProfileRow } from './rows';

export interface Refusal {
  status: number;
  code: ProblemCode;
}

/** What the fake server stores. Tests read and change it directly. */
export class FakeDatabase {
  readonly events = new EventEmitter();
  readonly profiles = new Map<string, Profile>();
  /** Token to user id. Deleting a token expires it. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, string>();
  /** By expense id: the outcome of every batch item for that expense. */
  readonly expenseRefusals = new Map<string, Refusal>();
  readonly uploadedMediaIds: string[] = [];
  ledgers: FakeLedger[] = [];
  deletedGroups: LedgerList['deletedGroups'] = [];
  rates: FxRate[] = [];
  pageRowCount = 5000;

  /** An unknown address gets an onboarded profile and a personal ledger. */
  getProfile(email: string): Profile {
    const storedProfile = [...this.profiles.values()].find((profile) => profile.email === email);
    if (storedProfile) return storedProfile;
    const profile = createProfileRow(email);
    this.profiles.set(profile.id, profile);
    this.addLedger(profile.id);
    return profile;
  }

  addLedger(ownerId: string, fields?: Partial<Ledger>): FakeLedger {
    const ledger = new FakeLedger(createLedgerRow(ownerId, fields), () =>
      this.events.emit('change'),
    );
    this.ledgers.push(ledger);
    this.events.emit('change');
    return ledger;
  }

  removeLedger(ledgerId: string): void {
    this.ledgers = this.ledgers.filter(({ id }) => id !== ledgerId);
    this.events.emit('change');
  }

  getLedger(ledgerId: string): FakeLedger {
    const ledger = this.ledgers.find(({ id }) => id === ledgerId);
    if (!ledger) throw new Error(`ledgerId ${ledgerId} is not stored`);
    return ledger;
  }

  listLedgers(userId: string): LedgerList {
    const ledgers = this.ledgers
      .map(({ details }) => details)
      .filter(({ members }) => members.some((member) => member.userId === userId));
    return { ledgers, deletedGroups: this.deletedGroups };
  }

  findRow<Name extends 'expenses' | 'categories' | 'recurring'>(
    listName: Name,
    id: string,
  ): RowLists[Name][number] | undefined {
    return this.ledgers
      .flatMap((ledger): RowLists[Name][number][] => ledger.listRows(listName))
      .find((row) => row.id === id);
  }
}
