import { isName } from '@river-ferry/domain/names';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latinNameOf } from '../../infra/latin.ts';
import { fitsOwnLine, hasGlyphs, printable } from './printable.ts';

test.each([
  ['王小明', 'Wang Xiao Ming', false],
  ['김민준', 'Gim Min Jun', false],
  ['さくら Smith', 'Sakura Smith', false],
  ['राहुल', 'Rahul', false],
  ['สมชาย', 'Smchay', false],
  ['محمد علي', 'Mhmd `ly', true],
  ['Ali محمد', 'Ali Mhmd', false],
  ['Νίκος', 'Nikos', true],
  ['Әминә O’Brien-Müller', undefined, true],
])('%s is also spelled %s', (name, latin, isDrawn) => {
  expect([latinNameOf(name), fitsOwnLine(name)]).toEqual([latin, isDrawn]);
});

test('whatever name is accepted prints with no box, and with something to read', () => {
  const letters = Array.from({ length: 0xd7a4 }, (_, code) => String.fromCodePoint(code)).filter((sign) =>
    /\p{Lo}|\p{Ll}|\p{Lu}/u.test(sign),
  );
  // Each script in turn: at random, nearly every letter would be Chinese.
  const letter = fc.oneof(fc.constantFrom(...letters.slice(0, 5000)), fc.constantFrom(...letters));
  const word = fc.string({ unit: letter, minLength: 3, maxLength: 8 });
  const names = fc.tuple(word, word, fc.string({ unit: 'grapheme', maxLength: 2 })).map((words) => words.join(' '));
  fc.assert(
    fc.property(names.filter(isName), (name) => {
      const printed = printable(latinNameOf(name) ?? name);
      expect([hasGlyphs(printed), /\p{L}/u.test(printed)]).toEqual([true, true]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
