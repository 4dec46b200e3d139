import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { inLatin } from '../../infra/latin.ts';

// PDF's built-in fonts have neither Cyrillic nor the rouble sign.
export const FONT = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const typeface = create(readFileSync(FONT)) as Font;

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const ONLY_RIGHT_TO_LEFT = /^[\p{Script_Extensions=Arabic}\p{Script=Hebrew}\p{M}\p{Cf}\s'.-]+$/u;

export function hasGlyphs(text: string): boolean {
  return [...text].every((sign) => typeface.hasGlyphForCodePoint(sign.codePointAt(0) ?? 0));
}

/** The text, with a Latin spelling for each word that the font lacks, or that a line would set backwards. */
export function printable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\S+|\u3000/g, (word) => (hasGlyphs(word) && !RIGHT_TO_LEFT.test(word) ? word : inLatin(word)));
}

/** Whether it can be drawn as it is on a line of its own, which runs in one direction. */
export function fitsOwnLine(name: string): boolean {
  return hasGlyphs(name) && (!RIGHT_TO_LEFT.test(name) || ONLY_RIGHT_TO_LEFT.test(name));
}
