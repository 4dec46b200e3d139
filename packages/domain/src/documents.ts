import { asCyrillic, asLatin, compact, foldName } from './look-alikes.ts';
import type { CalendarDate } from './time.ts';

export const DOCUMENT_TYPES = ['passport', 'foreign_passport', 'birth_cert', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The number in its printed form, or null when no document of that type can have it. */
export function normalizeDocumentNumber(type: DocumentType, typed: string): string | null {
  if (type === 'passport') return passportNumber(compact(typed));
  if (type === 'foreign_passport') return foreignPassportNumber(compact(typed));
  if (type === 'birth_cert') return birthCertificateNumber(compact(typed));
  return compact(typed) ? typed.trim().replace(/\s+/g, ' ') : null;
}

/** Why a number is refused: it has the wrong shape, or it is another country's passport entered as a Russian one. */
export function numberProblem(type: DocumentType, typed: string): DocumentType | 'looks_foreign' | null {
  if (normalizeDocumentNumber(type, typed) !== null) return null;
  const isLettered = /[A-Z]/.test(foreignPassportNumber(compact(typed)) ?? '');
  const isCertificate = birthCertificateNumber(compact(typed)) !== null;
  return type === 'passport' && isLettered && !isCertificate ? 'looks_foreign' : type;
}

/** Equal for two spellings of one document. */
export function documentIdentity(type: DocumentType, number: string): string {
  return `${type}:${asLatin(compact(number))}`;
}

interface NamedDocument {
  type: DocumentType;
  number: string;
  fullName: string;
}

export function hasSameNumber(a: NamedDocument, b: NamedDocument): boolean {
  return documentIdentity(a.type, a.number) === documentIdentity(b.type, b.number);
}

export function isSameHolder(a: NamedDocument, b: NamedDocument): boolean {
  return hasSameNumber(a, b) && foldName(a.fullName) === foldName(b.fullName);
}

/** An internal passport has ten digits, an international one nine. */
function passportNumber(digits: string): string | null {
  return /^\d{9,10}$/.test(digits) ? digits.replace(/^(\d{4}(?=\d{6})|\d{2})/, '$1 ') : null;
}

/** Countries differ, but each prints Latin letters and digits. */
function foreignPassportNumber(text: string): string | null {
  const number = asLatin(text);
  return /^[A-Z\d]{5,20}$/.test(number) && /\d/.test(number) ? number : null;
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
