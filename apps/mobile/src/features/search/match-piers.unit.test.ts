import { BUNDLED_PIERS } from '@river-ferry/contract/bundled-piers';
import { expect, test } from 'vitest';
import { matchPiers } from './match-piers.ts';

const found = (typed: string) => matchPiers(BUNDLED_PIERS, typed).map((pier) => pier.nameEn);

test.each([
  ['плес', ['Plyos']],
  ['ПЛЁС ', ['Plyos']],
  ['kaz', ['Kazan']],
  ['новгород ниж', ['Nizhny Novgorod']],
  ['gorod', ['Gorodets', 'Nizhny Novgorod']],
  ['Atlantis', []],
])('"%s" finds %j', (typed, piers) => {
  expect(found(typed)).toEqual(piers);
});

test('a name that begins with the text comes before one that only holds it', () => {
  expect(found('с').slice(0, 2)).toEqual(['Sviyazhsk', 'Samara']);
});
