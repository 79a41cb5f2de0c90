import type { components } from './schema';

type Schemas = components['schemas'];

export type Budget = Schemas['Budget'];
export type Category = Schemas['Category'];
export type ChangesPage = Schemas['ChangesPage'];
export type DayCover = Schemas['DayCover'];
export type Expense = Schemas['Expense'];
export type ExpenseBatchItem = Schemas['ExpenseMutation'];
export type FxRate = Schemas['FxRate'];
export type Ledger = Schemas['Ledger'];
export type LedgerList = Schemas['LedgerList'];
export type LedgerUpdate = Schemas['LedgerUpdate'];
export type Media = Schemas['Media'];
export type Member = Schemas['Member'];
export type MonthCount = Schemas['MonthCount'];
export type Problem = Schemas['Problem'];
export type Profile = Schemas['Profile'];
export type Recurring = Schemas['Recurring'];
export type ServerSession = Schemas['Session'];
export type Settlement = Schemas['Settlement'];

export type AuthProvider = Exclude<Profile['authProvider'], 'email'>;
export type ProblemCode = Problem['code'];
export type UploadState = Media['uploadState'];
