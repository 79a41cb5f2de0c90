import type { ErrorCode } from '@/api/errors';

/** Something that happened in the background and that the user must be told once. */
export type Notice =
  | { type: 'change-reverted'; code: ErrorCode }
  | { type: 'creation-failed' }
  | { type: 'removed-from-group'; ledgerName: string }
  | { type: 'group-deleted'; ledgerName: string }
  | { type: 'storage-failed' }
  | { type: 'session-expired' };

export type Notify = (notice: Notice) => void;
