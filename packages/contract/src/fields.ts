import { type EmailProblem, emailProblem, nonLatinInMailbox } from '@river-ferry/domain/email';
import { LANGUAGES } from '@river-ferry/domain/language';
import { visible } from '@river-ferry/domain/look-alikes';
import { MAX_PRICE } from '@river-ferry/domain/money';
import { isName } from '@river-ferry/domain/names';
import { normalizePhone } from '@river-ferry/domain/phone';
import { z } from 'zod';

// Control characters and halves of surrogate pairs, which PostgreSQL refuses or mangles.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

/** One line of a user's text. */
export function line(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .overwrite(visible)
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text), 'Must not contain control characters');
}

/** A user's text that may have line breaks. */
export function paragraphs(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text.replace(/[\t\r\n]/g, '')), 'Must not contain control characters');
}

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });
/** The body of a request that moves places or money. A repeat of its `clientId` gets the first answer. */
export const Command = z.object({ clientId: Id });
export const Done = z.object({});

export const Price = z.int().min(0).max(MAX_PRICE);
export const Money = z.int().describe('Kopecks');
export const Version = z.int().describe('Never goes down; a copy with a lower one is stale');

const isPlausibleYear = (text: string): boolean => text >= '1900' && text < '2200';
export const Day = z.iso.date().refine(isPlausibleYear, 'Must be between 1900 and 2199');
/** A time that a client sends. */
export const TimeInput = z.iso.datetime({ offset: true }).refine(isPlausibleYear, 'Must be between 1900 and 2199');
export const Time = z.string().describe("ISO 8601; with the pier's UTC offset where it belongs to a pier");

export const Coordinates = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof Coordinates>;

export const Phone = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const phone = normalizePhone(typed);
    if (phone === null) context.addIssue({ code: 'custom', message: 'Not a phone number' });
    return phone ?? z.NEVER;
  });

const EMAIL_FAULTS: Record<EmailProblem, (address: string) => string> = {
  malformed: () => 'Not an e-mail address',
  non_latin_mailbox: () => 'Tickets and receipts go only to an address with Latin letters before the @',
  stray_letters: (address) =>
    `Only Latin letters may stand before the @, and "${nonLatinInMailbox(address)}" is Cyrillic or of another alphabet`,
  mixed_alphabets: () => 'The part after the @ mixes Latin letters with Cyrillic or Greek ones',
};

export const Email = z
  .string()
  .overwrite(visible)
  .trim()
  .max(254)
  .superRefine((address, context) => {
    const problem = emailProblem(address);
    if (problem) context.addIssue({ code: 'custom', message: EMAIL_FAULTS[problem](address) });
  });

export function personName(maxLength: number): z.ZodString {
  return line(maxLength).refine(isName, 'A name is written in letters');
}

export const LatinName = z.string().optional().describe('A spelling of a name that is neither Latin nor Cyrillic');

export { LANGUAGES };
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

/** A whole number in a query string. */
export function queryInt(min: number, max: number): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().int().min(min).max(max);
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

function knownZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Not an offset or an abbreviation, which PostgreSQL and `Intl` read differently. */
export const TimeZone = line(64).refine(
  (name) => name === 'UTC' || (/^[A-Z]\w+\/[A-Z]/.test(name) && knownZone(name) !== null),
  'Not an IANA time zone, such as Europe/Moscow',
);
