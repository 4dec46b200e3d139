const LATIN = 'ABCEHKMOPTXY';
const CYRILLIC = 'АВСЕНКМОРТХУ';

function swapLetters(text: string, from: string, to: string): string {
  return [...text].map((letter) => to[from.indexOf(letter)] ?? letter).join('');
}

/** Replaces Cyrillic capitals with the Latin ones that look the same. */
export function asLatin(text: string): string {
  return swapLetters(text, CYRILLIC, LATIN);
}

export function asCyrillic(text: string): string {
  return swapLetters(text, LATIN, CYRILLIC);
}

/** Drops the unseen marks that come along with text pasted from a phone's contacts, a messenger or a web page. */
export function visible(typed: string): string {
  return typed.replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '');
}

/** Upper case, without the spaces, dashes and number signs that people add. */
export function compact(typed: string): string {
  return visible(typed)
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212№#]/g, '');
}

/** The form in which names are compared: case, accents, spacing and е/ё make no difference. */
export function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u0305\u0307-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\-\u2010-\u2015]+/g, ' ')
    .trim();
}
