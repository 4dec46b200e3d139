import { expect, test } from 'vitest';
import { isoIn } from './zones.ts';

test('the offset changes at the minute that the clocks do, and holds on the days around', () => {
  const instants = ['03-27T12:00', '03-28T00:59', '03-28T01:00', '03-29T00:00'].map((at) => Date.parse(`2027-${at}Z`));
  expect(instants.map((instant) => isoIn('Europe/Berlin', instant).slice(5))).toEqual([
    '03-27T13:00:00+01:00',
    '03-28T01:59:00+01:00',
    '03-28T03:00:00+02:00',
    '03-29T02:00:00+02:00',
  ]);
});
