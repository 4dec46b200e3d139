import { SECOND } from '@river-ferry/domain/time';
import type { Cancel, DeviceClock, Ports } from './ports.ts';

/** One pending callback at a time: setting it again replaces the earlier one. */
export class Timer {
  readonly #clock: DeviceClock;
  #cancel: Cancel | null = null;

  constructor(clock: DeviceClock) {
    this.#clock = clock;
  }

  get isSet(): boolean {
    return this.#cancel !== null;
  }

  set(delay: number, run: () => void): void {
    this.clear();
    this.#cancel = this.#clock.after(delay, () => {
      this.#cancel = null;
      run();
    });
  }

  clear(): void {
    this.#cancel?.();
    this.#cancel = null;
  }
}

/** Waits twice as long after each failure. The wait is partly random, since a whole vessel regains signal together. */
export class Backoff extends Timer {
  readonly #random: () => number;
  readonly #longest: number;
  #failures = 0;

  constructor({ clock, random }: Pick<Ports, 'clock' | 'random'>, longest = 30 * SECOND) {
    super(clock);
    this.#random = random;
    this.#longest = longest;
  }

  retry(run: () => void): void {
    const ceiling = Math.min(this.#longest, SECOND * 2 ** this.#failures++);
    this.set(Math.round((ceiling * (1 + this.#random())) / 2), run);
  }

  reset(): void {
    this.#failures = 0;
    this.clear();
  }
}

/** Waits for `work`, but no longer than `limit`. The work itself goes on. */
export function waitAtMost(clock: DeviceClock, limit: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancel = clock.after(limit, resolve);
    const finish = (): void => {
      cancel();
      resolve();
    };
    work.then(finish, finish);
  });
}
