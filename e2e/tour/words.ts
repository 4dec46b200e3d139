import type { Language } from '@river-ferry/contract/fields';
import { type Entry, readTexts } from '../../scripts/support/texts.ts';

/**
 * An app's English text, with `…` for each placeholder and `*` where more may come before or after it.
 * A pattern is for data, such as a person's name, and is used as it is.
 */
export type Phrase = string | RegExp;
export type Say = (phrase: Phrase) => RegExp;

const formsOf = (entry: Entry = ''): string[] =>
  (typeof entry === 'string' ? [entry] : Object.values(entry)).map((text) => text.replace(/\{\{.*?\}\}/g, '…'));

const patternOf = (text: string): string =>
  text
    .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
    .replace(/\s/g, '\\s')
    .replaceAll('…', '.+');

/** Lets one journey, written in English, find the same controls in any language. */
export async function wordsOf(app: 'mobile' | 'office', language: Language): Promise<Say> {
  const known = new Map<string, string[]>();
  for (const table of await readTexts(app)) {
    for (const [key, entry] of Object.entries(table.en)) {
      const translations = formsOf(table[language][key]);
      for (const english of formsOf(entry)) known.set(english, [...(known.get(english) ?? []), ...translations]);
    }
  }
  return (phrase) => {
    if (phrase instanceof RegExp) return phrase;
    const translations = known.get(phrase.replaceAll('*', ''));
    if (!translations) throw new Error(`The ${app} app has no text "${phrase}"`);
    const [start, end] = [phrase.startsWith('*') ? '' : '^', phrase.endsWith('*') ? '' : '$'];
    return new RegExp(`${start}(${[...new Set(translations)].map(patternOf).join('|')})${end}`);
  };
}
