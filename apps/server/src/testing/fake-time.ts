import { createHash } from 'node:crypto';
import type { Instant } from '@river-ferry/domain/time';
import { v7 } from 'uuid';
import type { Clock, Timers } from '../infra/clock.ts';
import type { Random } from '../infra/random.ts';

/** A clock that stands still until it is moved, with timers that fire as it passes them. */
export interface FakeTime extends Clock, Timers {
  advance(milliseconds: number): void;
}

export function createFakeTime(start: Instant): FakeTime {
  let now = start;
  const timers = new Set<{ at: Instant; callback: () => void }>();
  return {
    now: () => now,
    after(milliseconds, callback) {
      const timer = { at: now + milliseconds, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(milliseconds) {
      now += milliseconds;
      for (const timer of [...timers].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}

export function seededRandom(seed: string | number, clock: Clock): Random {
  let draws = 0;
  function bytes(length: number): Buffer {
    draws += 1;
    return createHash('shake256', { outputLength: length }).update(`${seed} ${draws}`).digest();
  }
  return {
    bytes,
    below: (limit) => bytes(6).readUIntBE(0, 6) % limit,
    // The sequence keeps ids in order while the clock stands still.
    uuid: () => v7({ random: bytes(16), msecs: clock.now(), seq: draws }),
  };
}
