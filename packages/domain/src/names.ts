import { foldName } from './look-alikes.ts';

/** What keyboards and phones put for the mark in O'Brien. */
export const APOSTROPHES = "'`´ʹʻʼ‘’′";
export const HYPHENS = '‐‑‒–—―-';
/** Letters that have no accent to drop, and what is typed for each by someone who lacks it. */
export const STROKED_LETTERS = { stroked: 'łøđðħıґς', plain: 'loddhiгσ' };

// Hangul's fillers count as letters, yet draw nothing.
const BLANK_LETTERS = /[\u115F\u1160\u3164\uFFA0]/;
const PRIVATE_USE = /[\uE000-\uF8FF\uFFFD]|[\uDB80-\uDBFF]/;
const JOINERS = new RegExp(`[${APOSTROPHES}${HYPHENS}]`, 'g');

/** In any script, a name is mostly letters. It may have a digit or a sign, as "John Smith 3rd" does. */
export function isName(text: string): boolean {
  if (BLANK_LETTERS.test(text) || PRIVATE_USE.test(text)) return false;
  const signs = [...text.replace(JOINERS, '').replace(/[\s.,\p{M}]/gu, '')];
  const letters = signs.filter((sign) => /\p{L}/u.test(sign)).length;
  return letters > 0 && 2 * letters >= signs.length;
}

/** The form in which a person's name is searched: `foldName`, with no apostrophes, hyphens or strokes. */
export function searchForm(name: string): string {
  const { stroked, plain } = STROKED_LETTERS;
  const unaccented = foldName(name.replace(JOINERS, ''))
    .normalize('NFD')
    .replace(/\u0306/g, '');
  return [...unaccented].map((letter) => plain[stroked.indexOf(letter)] ?? letter).join('');
}

/** Tests a name in its `searchForm`: each typed word must be in it, in any order. */
export function nameSearch(typed: string): (form: string) => boolean {
  const words = typed.split(new RegExp(`[\\s.,${HYPHENS}]+`)).map(searchForm);
  return (form) => words.every((word) => form.includes(word));
}

/** A name with its Latin spelling, if it has one: "王小明 (Wang Xiao Ming)". */
export function shownName<Name extends string | null>(person: { fullName: Name; latinName?: string }): Name | string {
  return person.latinName ? `${person.fullName} (${person.latinName})` : person.fullName;
}
