import { expect, test } from 'vitest';
import { mergeEdits } from '../../kit/merge-edits.ts';
import { lineOf, lineValuesOf, startsOf, wayBackOf } from './values.ts';

const call = (pierId, arrive, depart = arrive) => ({ pierId, arrive, depart, extraDays: 0 });
const fare = (from, to, adult) => ({ from, to, adult, child: 0, concession: 0 });
const line = {
  name: 'Test Line',
  vesselId: 'vessel',
  calls: [call('a', '08:00'), call('b', '09:00', '09:10'), call('c', '10:00')],
  otherStarts: ['12:00'],
  fares: [fare(0, 1, 100), fare(0, 2, 300)],
  returnRule: [],
  season: { firstDay: '2027-06-01', lastDay: '2027-06-30', weekdays: [1], except: ['2027-06-07'], also: [] },
};

test('a line that was not touched is sent back as it came', () => {
  expect(lineOf(lineValuesOf(line))).toEqual(line);
});

test('fares stay with their piers when a stop is inserted or removed', () => {
  const values = lineValuesOf(line);
  const inserted = values.calls.toSpliced(1, 0, { ...call('x', '08:30'), key: 'new' });
  expect(lineOf({ ...values, calls: inserted }).fares).toEqual([fare(0, 2, 100), fare(0, 3, 300)]);
  expect(lineOf({ ...values, calls: values.calls.toSpliced(1, 1) }).fares).toEqual([fare(0, 1, 300)]);
});

test('a fare typed in one tab stays with its piers when another tab has inserted a stop', () => {
  const mine = { ...line, fares: [fare(0, 1, 150), fare(0, 2, 300)] };
  const theirs = {
    ...line,
    calls: line.calls.toSpliced(1, 0, call('x', '08:30')),
    fares: [fare(0, 1, 50), fare(0, 2, 100), fare(0, 3, 300)],
  };
  const { merged } = mergeEdits(...[line, mine, theirs].map(lineValuesOf));
  expect(lineOf(merged).fares).toEqual([fare(0, 1, 50), fare(0, 2, 150), fare(0, 3, 300)]);
});

test('the way back has the same fares between the same piers', () => {
  const back = lineOf(wayBackOf(line));
  expect(back.calls.map(({ pierId }) => pierId)).toEqual(['c', 'b', 'a']);
  expect(back.fares).toEqual([fare(0, 2, 300), fare(1, 2, 100)]);
});

test('departures are read as people type them', () => {
  expect(startsOf(' 8:00; 12.30,16-20 ')).toEqual(['08:00', '12:30', '16:20']);
});
