import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { line, listOf } from './fields.ts';
import { Layout } from './layout.ts';
import { Refund } from './payments.ts';
import { ServerFrame } from './realtime.ts';
import { readTolerantly } from './tolerant.ts';
import { APP_VERSION, isEarlier } from './versions.ts';

const id = (last) => `00000000-0000-4000-8000-00000000000${last}`;
const refund = { id: id(1), ticketId: null, amount: 100, status: 'pending', reason: 'returned' };

test('an unknown field is ignored and an unknown kind stays as its text', () => {
  const newer = { ...refund, reason: 'weather', tender: 'points' };
  expect(readTolerantly(Refund, newer)).toEqual({ ...refund, reason: 'weather' });
});

test('a row that cannot be read is reported, and hides no other', () => {
  const broken = { ...refund, id: id(2), amount: { value: 1 } };
  const leftOut = [];
  const items = [refund, broken, null, { ...refund, id: id(3), status: 'sent' }];
  const read = readTolerantly(listOf(Refund), { items }, (row) => leftOut.push(row));
  expect(read.items.map((row) => row.id)).toEqual([id(1), id(3)]);
  expect(leftOut).toEqual([broken, null]);
});

test('a list that is read by position is never read with a gap', () => {
  const Stops = z.array(z.object({ name: z.string() }));
  expect(() => readTolerantly(Stops, [{ name: 'A' }, { title: 'B' }, { name: 'C' }])).toThrow();
});

test('an unknown cell keeps its position in a deck, and a limit that has moved is not held against it', () => {
  const row = [
    { kind: 'seat', id: '1A' },
    { kind: 'ramp', slope: 5 },
    { kind: 'cabin', id: '7', berths: 99, supplement: 0 },
  ];
  const { decks } = readTolerantly(Layout, { decks: [{ name: '', nameEn: '', rows: [row] }] });
  expect(decks[0].rows[0]).toEqual([row[0], { kind: 'ramp' }, row[2]]);
  expect(readTolerantly(ServerFrame, { type: 'weather', wind: 9 })).toEqual({ type: 'weather' });
});

test('defaults, nulls and records still apply beside an unknown kind, and a wrong type is still refused', () => {
  const Row = z.object({
    kind: z.enum(['a']).nullable(),
    note: line(3).optional(),
    size: z.int().default(1),
    counts: z.record(z.enum(['a']), z.int()),
  });
  expect(readTolerantly(Row, { kind: 'b', note: 'longer', counts: { b: 2 } })).toEqual({
    kind: 'b',
    note: 'longer',
    size: 1,
    counts: { b: 2 },
  });
  expect(() => readTolerantly(Row, { kind: 7, counts: {} })).toThrow();
  expect(() => readTolerantly(Row, { counts: {} })).toThrow();
});

test('the version that the apps name is the one that is released, and versions compare by number', () => {
  expect(APP_VERSION).toBe(JSON.parse(readFileSync('package.json', 'utf8')).version);
  expect([isEarlier('0.9.0', '0.10.0'), isEarlier('1.0.0', '0.10.0'), isEarlier('0.2.0', '0.2.0')]).toEqual([
    true,
    false,
    false,
  ]);
});
