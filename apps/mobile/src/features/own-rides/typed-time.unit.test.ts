import { expect, test } from 'vitest';
import { readTime } from './typed-time.ts';

test('a time is read as people type it', () => {
  const typed = ['9:30', '09.30', '930', ' 0930 ', '9 30', '9-30', '9,30'];
  expect(typed.map(readTime)).toEqual(typed.map(() => '09:30'));
  expect(['9', '18', '130', '0', '2359'].map(readTime)).toEqual(['09:00', '18:00', '01:30', '00:00', '23:59']);
});

test('what is no time, or could be two, is turned down', () => {
  for (const typed of ['', '24:00', '9:60', '9:3', '9:30 pm', '93', '12345', 'noon'])
    expect(readTime(typed)).toBeNull();
});
