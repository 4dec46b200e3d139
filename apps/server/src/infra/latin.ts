import anyAscii from 'any-ascii';

const UNFAMILIAR_LETTER = /(?![\p{Script=Latin}\p{Script=Cyrillic}\p{Lm}])\p{L}/u;

/** The library runs Chinese and Korean syllables together, as "WangXiaoMing", and gives Thai or Hindi no capital. */
export function inLatin(word: string): string {
  return anyAscii(word)
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ')
    .replace(/^[a-z]/, (initial) => initial.toUpperCase());
}

/** A spelling for a name that a crew couldn't read and a till might have no font for. Latin and Cyrillic need none. */
export function latinNameOf(name: string | null): string | undefined {
  if (name === null || !UNFAMILIAR_LETTER.test(name)) return undefined;
  const words = name.split(/\s+/).map((word) => (UNFAMILIAR_LETTER.test(word) ? inLatin(word) : word));
  return words.join(' ').trim() || undefined;
}
