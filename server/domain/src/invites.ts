import { millisecondsInDay } from 'date-fns/constants';

export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_LIFETIME_DAY_COUNT = 7;

export function getInviteCodeExpiry(inviteCodeCreatedAt: Date): Date {
  return new Date(
    inviteCodeCreatedAt.getTime() + INVITE_CODE_LIFETIME_DAY_COUNT * millisecondsInDay,
  );
}
