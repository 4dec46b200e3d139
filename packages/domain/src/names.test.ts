import fc from 'fast-check';
import { expect, test } from 'vitest';
import { APOSTROPHES, HYPHENS, isName, nameSearch, searchForm } from './names.ts';

const SEEDED = { seed: 1 };
const textOf = (signs, minLength = 1) => fc.string({ unit: fc.constantFrom(...signs), minLength, maxLength: 12 });
const word = fc.oneof(
  ...['abdOBéüñŁø', 'АнёйЯәң', '王小明𠮷', '김민준', 'محمد', 'สมชาย', 'रहल'].map((letters) => textOf(letters)),
);
const joiner = fc.constantFrom(...APOSTROPHES, ...HYPHENS);

test.each(['Ли', 'O', 'John Smith 3rd', 'Martin L. King, Jr.', 'राहुल शर्मा', 'สมศักดิ์', 'Jean-Luc d’Arc'])(
  '%s is a name',
  (name) => expect(isName(name)).toBe(true),
);

test.each(['12345 !!!', '---', '. .', '😀', 'ʼ', '\u3164', 'Anna \uE001', 'Иванов 4500 123456'])('%s is not', (text) =>
  expect(isName(text)).toBe(false),
);

test('words of any script make a name, however they are joined; digits and signs alone never do', () => {
  const joint = fc.oneof(joiner, fc.constantFrom(' ', '. '));
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), joint, (words, between) => isName(words.join(between))),
    SEEDED,
  );
  fc.assert(
    fc.property(textOf(`0123456789 !?.,@#$%^&*()_=+№😀${APOSTROPHES}${HYPHENS}`), (text) => !isName(text)),
    SEEDED,
  );
});

test('a name is found whichever apostrophe or hyphen is typed, or none, in any order of its words', () => {
  const typedJoiner = fc.oneof(joiner, fc.constantFrom('', ' '));
  fc.assert(
    fc.property(word, word, word, joiner, typedJoiner, (given, first, second, stored, typed) =>
      nameSearch(`${first}${typed}${second} ${given}`.toUpperCase())(searchForm(`${given} ${first}${stored}${second}`)),
    ),
    SEEDED,
  );
});

test('accents and strokes make no difference, but other letters do', () => {
  const form = searchForm('Łukasz Erdoğan-Müller');
  expect(['lukasz', 'erdogan', 'MULLER', 'miller'].map((typed) => nameSearch(typed)(form))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});
