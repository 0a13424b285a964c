import { normalizeForSearch } from './search';

export const INVITE_CODE_LENGTH = 8;

/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function normalizeInviteCode(text: string): string {
  return normalizeForSearch(text).toUpperCase();
}

export function hasInviteCodeFormat(text: string): boolean {
  const characters = [...normalizeInviteCode(text)];
  return (
    characters.length === INVITE_CODE_LENGTH &&
    characters.every((character) => INVITE_CODE_ALPHABET.includes(character))
  );
}

/** "ACDE-FGHJ" */
export function formatInviteCode(inviteCode: string): string {
  const middle = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middle)}-${inviteCode.slice(middle)}`;
}

export function buildInvitePath(inviteCode: string): string {
  return `/convite/${inviteCode}`;
}

/** The code of the first invite link in `text`. */
export function findLinkedInviteCode(text: string): string | undefined {
  return /\/convite\/([\w-]+)/.exec(text)?.[1];
}
