import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Instant } from '@river-ferry/domain/time';
import { Agenda } from '../apps/mobile/src/sync/testing/agenda.ts';
import type { FakeTime } from '../apps/server/src/testing/fake-time.ts';
import { Dice } from './dice.ts';

/** Whatever falls due within one tick happens together, which is how requests come to race at the server. */
const TICK = 100;
/** A request takes a few turns of the event loop to get from one sign of life to the next. */
const IDLE_TURNS = 4;

export const INVARIANTS = {
  places: 'No place is held or sold twice on a leg',
  money: "Every payment ends in tickets, a ride or a refund, and the ledger equals the provider's books",
  actions: 'Every queued action takes effect once and in order, or is shown as refused',
  rides: 'A captain has one ride at most and no offer once signed out, and a ride costs its accepted offer',
  times: "A queued action is recorded at the time of its press, within its subject's events, and no clock gains a fee",
  phones: 'Every phone ends up showing what the server holds',
  links: 'A shared link names no passenger, and never opens once revoked',
  errors: 'Nothing fails but what the simulation broke',
} as const;
export type Invariant = keyof typeof INVARIANTS;

export interface Violation {
  invariant: Invariant;
  detail: string;
}

/** One run's time, chance and record. Nothing in a run waits for a real timer or socket, so its seed decides all. */
export class Stage extends Agenda {
  readonly violations: Violation[] = [];
  /** How often each thing happened. */
  readonly counts: Record<string, number> = {};
  /** Faults are injected only while this is true. */
  isStormy = false;
  readonly #seed: number;
  readonly #clock: FakeTime;
  readonly #start: Instant;
  readonly #print: ((line: string) => void) | undefined;
  readonly #history = createHash('sha256');
  #signsOfLife = 0;

  constructor(seed: number, clock: FakeTime, print?: (line: string) => void) {
    super(clock);
    this.#seed = seed;
    this.#clock = clock;
    this.#start = clock.now();
    this.#print = print;
  }

  /** Equal for two runs only if all that was noted happened at the same times. */
  get fingerprint(): string {
    return this.#history.copy().digest('hex').slice(0, 16);
  }

  dice(owner: string): Dice {
    return new Dice(`${this.#seed} ${owner}`, this);
  }

  note(event: string): void {
    const line = `${((this.now() - this.#start) / 1000).toFixed(1)} ${event}`;
    this.#history.update(line);
    this.#print?.(line);
    this.stir();
  }

  count(what: string): void {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  violate(invariant: Invariant, detail: string): void {
    this.note(`VIOLATED ${invariant}: ${detail}`);
    this.violations.push({ invariant, detail });
  }

  readonly fail = (error: unknown): void =>
    this.violate('errors', error instanceof Error ? String(error.stack) : JSON.stringify(error));

  /** Something is still going on, so time must not move yet. */
  stir(): void {
    this.#signsOfLife += 1;
  }

  wait(delay: number): Promise<void> {
    return new Promise((resolve) => this.after(delay, resolve));
  }

  /** Runs until nothing more can happen without time passing. */
  async settle(): Promise<void> {
    for (let idle = 0; idle < IDLE_TURNS; ) {
      const seen = this.#signsOfLife;
      await nextTurn();
      idle = seen === this.#signsOfLife ? idle + 1 : 0;
    }
  }

  async pass(span: number): Promise<void> {
    const end = this.now() + span;
    await this.settle();
    while (this.now() < end) {
      const next = Math.min(this.nextDue, end);
      await this.leap(Math.max(1, Math.ceil((next - this.now()) / TICK)) * TICK);
    }
  }

  /** Moves the clock in one go, as if everything slept: each timer that was passed fires once, late. */
  async leap(span: number): Promise<void> {
    this.#clock.advance(span);
    await this.settle();
  }
}
