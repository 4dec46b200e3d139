import { asLatin, compact } from './look-alikes.ts';

/** No 0, O, Q, 1, I, L, 2, Z, 5, S, 8, B or U: each has a twin in print or in a hurry. */
const ALPHABET = '34679ACDEFGHJKMNPRTVWXY';
const TICKET_CODE_LENGTH = 16;

/** `pick(n)` gives a secure random whole number below n. */
export function newTicketCode(pick: (below: number) => number): string {
  return Array.from({ length: TICKET_CODE_LENGTH }, () => ALPHABET[pick(ALPHABET.length)]).join('');
}

export function normalizeTicketCode(typed: string): string | null {
  const code = asLatin(compact(typed));
  return code.length === TICKET_CODE_LENGTH && [...code].every((letter) => ALPHABET.includes(letter)) ? code : null;
}

export function formatTicketCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
