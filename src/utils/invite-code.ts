import { INVITE_CODE_LENGTH } from '@daytile/domain/invites';

const WHOLE_CODE = new RegExp(`\\b\\d{${INVITE_CODE_LENGTH}}\\b`, 'g');

/** Reads typed digits, a code with spaces, or a whole pasted invitation, which ends with the code. */
export function extractInviteCode(text: string): string {
  return text.match(WHOLE_CODE)?.at(-1) ?? text.replace(/\D/g, '').slice(0, INVITE_CODE_LENGTH);
}
