import { expect, test } from 'vitest';
import { progressOf } from './progress.ts';

const leavesAt = '2027-06-01T20:00:00+03:00';
const VALID = { status: 'valid', usedAt: null };
const USED = { status: 'used', usedAt: leavesAt };

test.each([
  ['voyage', 'scheduled', 'waiting', VALID, null],
  ['voyage', 'departed', 'approaching', VALID, 'approaching'],
  ['voyage', 'departed', 'boarding', VALID, 'boarding'],
  ['voyage', 'departed', 'departed', USED, 'underWay'],
  ['voyage', 'departed', 'departed', VALID, 'left'],
  ['voyage', 'cancelled', 'departed', USED, null],
  ['voyage', 'cancelled', 'arrived', USED, 'arrived'],
  ['voyage', 'arrived', 'arrived', { status: 'refunded', usedAt: null }, null],
  ['shared', 'scheduled', 'waiting', VALID, 'notStarted'],
  ['shared', 'scheduled', 'waiting', USED, null],
  ['shared', 'arrived', 'arrived', USED, 'ended'],
])(
  'past its time, a %s that is %s, at the stage %s, with the ticket %o reads %s',
  (kind, status, stage, ticket, expected) => {
    const booking = { kind, tickets: [ticket], trip: { status, stage, from: { leavesAt }, to: {} } };
    expect(progressOf(booking, Date.parse(leavesAt) + 1)).toBe(expected);
  },
);
