import { asLatin } from './look-alikes.ts';

export type EmailProblem = 'malformed' | 'non_latin_mailbox' | 'stray_letters' | 'mixed_alphabets';

const MAILBOX = /^[\w'+%=-]+(\.[\w'+%=-]+)*$/;
const LABEL = /^(?!-|.*-$)[\p{L}\p{M}\p{N}-]{1,63}$/u;
const NOT_ASCII = /[^ -~]/;
const LATIN = /[a-z]/i;
/** Greek and Cyrillic, whose letters pass for Latin ones. */
const LOOK_ALIKE_SCRIPTS = /[\u0370-\u052F]/;

/**
 * Why letters to this address would go nowhere. A domain may be in any script, as `test@погода.рф` is. A mailbox in
 * another script may exist, but it has no ASCII form, so a relay or a receipt's sender may be unable to reach it.
 */
export function emailProblem(address: string): EmailProblem | null {
  const [mailbox = '', domain = '', ...rest] = address.split('@');
  const labels = domain.split('.');
  const [zone = '', name] = [...labels].reverse();
  if (rest.length > 0 || !name || !labels.every((label) => LABEL.test(label))) return 'malformed';
  if (zone.length < 2 || /^\d+$/.test(zone)) return 'malformed';
  if (NOT_ASCII.test(mailbox)) return LATIN.test(mailbox) ? 'stray_letters' : 'non_latin_mailbox';
  if (!MAILBOX.test(mailbox)) return 'malformed';
  const isMixed = (label: string): boolean => LATIN.test(label) && LOOK_ALIKE_SCRIPTS.test(label);
  return labels.some(isMixed) || !fitsZone(name, zone) ? 'mixed_alphabets' : null;
}

/** `.рф` has only Cyrillic names and `.ru` only Latin ones. Other Latin zones have both, as in `пример.com`. */
function fitsZone(name: string, zone: string): boolean {
  if (LOOK_ALIKE_SCRIPTS.test(zone)) return !LATIN.test(name);
  if (!LOOK_ALIKE_SCRIPTS.test(name)) return true;
  const passesForLatin = !NOT_ASCII.test(asLatin(name.toUpperCase()));
  return zone.toLowerCase() !== 'ru' && !passesForLatin;
}

/** The characters before the @ that no mailbox can have. The eye can't find them, so a refusal quotes them. */
export function nonLatinInMailbox(address: string): string {
  const [mailbox = ''] = address.split('@');
  return [...new Set(mailbox)].filter((sign) => NOT_ASCII.test(sign)).join('');
}
