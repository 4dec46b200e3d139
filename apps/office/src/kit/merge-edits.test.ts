import { expect, test } from 'vitest';
import { mergeEdits, withValueAt } from './merge-edits.ts';

const base = { name: 'Volga', note: '', fares: { 'a b': { adult: 500, child: 250 } }, rule: [{ hours: 24, pct: 90 }] };
const fare = (values, type, amount) => withValueAt(values, ['fares', 'a b', type], amount);

test("each person's edits of different values are both kept", () => {
  const mine = { ...fare(base, 'child', 300), note: null };
  const theirs = { ...fare(base, 'adult', 600), note: 'Theirs' };
  expect(mergeEdits(base, mine, theirs)).toEqual({ merged: fare(theirs, 'child', 300), clashes: [] });
});

test('a value that both changed stays as typed, and is reported with the saved one', () => {
  expect(mergeEdits(base, fare(base, 'adult', 700), fare(base, 'adult', 600))).toEqual({
    merged: fare(base, 'adult', 700),
    clashes: [{ path: ['fares', 'a b', 'adult'], mine: 700, theirs: 600 }],
  });
  expect(mergeEdits(base, fare(base, 'adult', 600), fare(base, 'adult', 600)).clashes).toEqual([]);
});

test('two edits of a list are never mixed row by row', () => {
  const mine = { ...base, rule: [{ hours: 24, pct: 80 }] };
  const theirs = { ...base, rule: [{ hours: 48, pct: 100 }, ...base.rule] };
  expect(mergeEdits(base, mine, theirs)).toEqual({
    merged: mine,
    clashes: [{ path: ['rule'], mine: mine.rule, theirs: theirs.rule }],
  });
});
