import { expect, test } from 'vitest';
import { maskDate, unmaskDate } from './date-mask.ts';

const keyByKey = (keys) => [...keys].reduce((text, key) => maskDate(text + key), '');

test.each(['01021990', '01.02.1990', '1.2.1990', '1/2/1990', '01-02-1990', '010219901'])(
  'typing %s gives the first of February 1990',
  (keys) => expect(unmaskDate(keyByKey(keys))).toBe('1990-02-01'),
);

test.each(['01021990', ' 01.02.1990 ', '1990-02-01', '01.02.1990 г.'])('pasting %s gives the same', (text) => {
  expect(unmaskDate(maskDate(text))).toBe('1990-02-01');
});

test('deleting from the end or from the middle moves nothing else', () => {
  expect(maskDate('01.02.')).toBe('01.02.');
  expect(maskDate('01.02')).toBe('01.02');
  expect(maskDate('01.0.1990')).toBe('01.0.1990');
  expect(maskDate('.02.1990')).toBe('.02.1990');
});

test('a two-digit year is not guessed at', () => {
  expect(unmaskDate(keyByKey('010290'))).toBe('01.02.90');
});
