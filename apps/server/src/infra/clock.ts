import type { Instant } from '@river-ferry/domain/time';

export interface Clock {
  now(): Instant;
}

export type Cancel = () => void;

export interface Timers {
  after(milliseconds: number, callback: () => void): Cancel;
}

export const systemClock: Clock = { now: () => Date.now() };

export const systemTimers: Timers = {
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** Runs `work` again and again, `pause` after each run ends. The result stops it and waits for a run under way. */
export function repeat(
  timers: Timers,
  pause: number,
  work: () => Promise<void>,
  firstPause = pause,
): () => Promise<void> {
  let isStopped = false;
  let running = Promise.resolve();
  let cancel = timers.after(firstPause, run);
  function run(): void {
    running = work().finally(() => {
      if (!isStopped) cancel = timers.after(pause, run);
    });
  }
  return () => {
    isStopped = true;
    cancel();
    return running;
  };
}
