import { Unreachable } from '@river-ferry/contract/client';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { Ports } from './ports.ts';
import { StoreClosed } from './store/store.ts';
import { Backoff, Timer } from './timers.ts';

interface Work {
  fetch(): Promise<void>;
  /** False while nobody is looking or the server is out of reach. The need is remembered until `resume`. */
  canRun(): boolean;
  onSettled(): void;
  minInterval?: number;
}

/** Runs one fetch at a time. Any number of hints during a fetch cause one more, and a passing failure is retried. */
export class Refresher {
  readonly #ports: Ports;
  readonly #work: Work;
  readonly #retry: Backoff;
  readonly #rest: Timer;
  #isStale = false;
  #running: Promise<void> | null = null;
  /** Why the last fetch failed. */
  error: unknown = null;

  constructor(ports: Ports, work: Work) {
    this.#ports = ports;
    this.#work = work;
    this.#retry = new Backoff(ports);
    this.#rest = new Timer(ports.clock);
  }

  invalidate(): void {
    this.#isStale = true;
    void this.resume();
  }

  /** Resolves when the fetch under way, if any, has ended. */
  async resume(): Promise<void> {
    if (this.#isStale && !this.#running && !this.#rest.isSet && this.#work.canRun()) this.#start();
    await this.#running;
  }

  /** Fetches now, whatever the circumstances, because a person asked. */
  async force(): Promise<void> {
    await this.#running;
    if (!this.#running) this.#start();
    await this.#running;
  }

  close(): void {
    this.#retry.clear();
    this.#rest.clear();
  }

  #start(): void {
    this.#isStale = false;
    this.#retry.clear();
    this.#running = this.#attempt();
  }

  async #attempt(): Promise<void> {
    const { fetch, canRun, onSettled, minInterval } = this.#work;
    try {
      await fetch();
      this.error = null;
      this.#retry.reset();
      if (minInterval) this.#rest.set(minInterval, () => void this.resume());
    } catch (error) {
      this.error = error;
      const isPassing = error instanceof Unreachable || isRefusal(error, 'rate_limited');
      if (isPassing && canRun()) this.#retry.retry(() => this.invalidate());
      else if (isPassing) this.#isStale = true;
      else if (!isRefusal(error) && !(error instanceof StoreClosed)) this.#ports.onError(error);
    }
    this.#running = null;
    onSettled();
    if (!this.#retry.isSet) void this.resume();
  }
}
