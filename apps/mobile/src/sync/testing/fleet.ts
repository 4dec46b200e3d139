import type { AppName } from '@river-ferry/contract/notifications';
import type { DeviceClock } from '../ports.ts';
import { Agenda } from './agenda.ts';
import { openSqlJs } from './sql-js.ts';
import { TestNetwork, type TestServer } from './test-network.ts';
import { TestPhone } from './test-phone.ts';

/** The server's test world fits. */
export interface FleetWorld extends TestServer {
  clock: DeviceClock & { advance(milliseconds: number): void };
  random: { uuid(): string; below(limit: number): number };
}

export interface TestPhoneOptions {
  app?: AppName;
  /** How far the phone's clock is ahead of the server's. */
  skew?: number;
  /** Another instance than the world's first. */
  server?: TestServer;
  blocksSockets?: boolean;
}

const RANDOM_STEPS = 2 ** 30;

/** Headless phones around a server in the same process, all on its injected clock and seeded randomness. */
export class Fleet {
  readonly phones: TestPhone[] = [];
  readonly #world: FleetWorld;
  readonly #clock: Agenda;
  readonly #faults: unknown[] = [];

  constructor(world: FleetWorld) {
    this.#world = world;
    this.#clock = new Agenda(world.clock);
  }

  /** A phone with the app running and, given a person, signed in and caught up. */
  async addPhone(person?: { token: string }, options: TestPhoneOptions = {}): Promise<TestPhone> {
    const { app = 'passenger', skew = 0, server = this.#world, blocksSockets = false } = options;
    const { random } = this.#world;
    const phone = new TestPhone({
      app,
      disk: await openSqlJs(),
      network: Object.assign(new TestNetwork(server, this.#clock), { blocksSockets }),
      clock: this.#clock,
      random: () => random.below(RANDOM_STEPS) / RANDOM_STEPS,
      newId: () => random.uuid(),
      onError: (error) => this.#faults.push(error),
    });
    phone.skew = skew;
    this.phones.push(phone);
    await phone.restart();
    if (person) await phone.signIn(person);
    await this.settle();
    return phone;
  }

  /** Runs until nothing more can happen without time passing. Throws if background work on a phone has failed. */
  async settle(): Promise<void> {
    const countEvents = (): number => this.phones.reduce((sum, { network }) => sum + network.events, 0);
    for (let seen = -1; seen !== countEvents(); ) {
      seen = countEvents();
      await Promise.all(this.phones.map(({ network }) => network.settled()));
      await new Promise((resolve) => setImmediate(resolve));
    }
    if (this.#faults.length > 0) throw new AggregateError(this.#faults.splice(0), 'Background work failed on a phone');
  }

  /** Moves the clock from one of the phones' timers to the next, settling after each. It runs no server jobs. */
  async pass(milliseconds: number): Promise<void> {
    const { clock } = this.#world;
    const end = clock.now() + milliseconds;
    await this.settle();
    while (clock.now() < end) {
      clock.advance(Math.max(0, Math.min(this.#clock.nextDue, end) - clock.now()));
      await this.settle();
    }
  }

  /** Call before the world closes. */
  async close(): Promise<void> {
    for (const phone of this.phones) phone.kill();
    await this.settle();
  }
}
