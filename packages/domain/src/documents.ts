import { asCyrillic, asLatin, compact } from './look-alikes.ts';
import type { CalendarDate } from './time.ts';

export const DOCUMENT_TYPES = ['passport', 'birth_cert', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The number in its printed form, or null when no document of that type can have it. */
export function normalizeDocumentNumber(type: DocumentType, typed: string): string | null {
  if (type === 'passport') return passportNumber(compact(typed));
  if (type === 'birth_cert') return birthCertificateNumber(compact(typed));
  return compact(typed) ? typed.trim().replace(/\s+/g, ' ') : null;
}

/** Equal for two spellings of one document. */
export function documentIdentity(type: DocumentType, number: string): string {
  return `${type}:${asLatin(compact(number))}`;
}

/** An internal passport has ten digits, an international one nine. */
function passportNumber(digits: string): string | null {
  return /^\d{9,10}$/.test(digits) ? digits.replace(/^(\d{4}(?=\d{6})|\d{2})/, '$1 ') : null;
}

/** The numeral is Latin and the letter pair Cyrillic, so twins are mapped by position. */
function birthCertificateNumber(text: string): string | null {
  const numeral = asLatin(text.slice(0, -8)).replace(/[1І]/g, 'I');
  const number = `${numeral}-${asCyrillic(text.slice(-8, -6))} ${text.slice(-6)}`;
  return /^[IVXLC]{1,7}-[А-ЯЁ]{2} \d{6}$/.test(number) ? number : null;
}

/** Whole years. Someone born on 29 February gains a year on 1 March. */
export function ageOn(birthDate: CalendarDate, date: CalendarDate): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
