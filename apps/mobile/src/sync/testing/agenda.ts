import type { Cancel, DeviceClock } from '../ports.ts';

/** A clock that knows when its next timer is due, so that time can be moved from one to the next. */
export class Agenda implements DeviceClock {
  readonly #clock: DeviceClock;
  readonly #timers = new Set<{ at: number }>();

  constructor(clock: DeviceClock) {
    this.#clock = clock;
  }

  /** Infinity with no timer set. */
  get nextDue(): number {
    let next = Number.POSITIVE_INFINITY;
    for (const { at } of this.#timers) next = Math.min(next, at);
    return next;
  }

  readonly now = (): number => this.#clock.now();

  readonly after = (delay: number, run: () => void): Cancel => {
    const timer = { at: this.now() + delay };
    this.#timers.add(timer);
    const cancel = this.#clock.after(delay, () => {
      this.#timers.delete(timer);
      run();
    });
    return () => {
      this.#timers.delete(timer);
      cancel();
    };
  };
}
