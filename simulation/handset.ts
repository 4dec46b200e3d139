import { type Api, Unreachable } from '@river-ferry/contract/client';
import type { AppName } from '@river-ferry/contract/notifications';
import type { Action } from '@river-ferry/contract/route';
import { DAY, type Instant, MINUTE, SECOND } from '@river-ferry/domain/time';
import type { z } from 'zod';
import type { Account } from '../apps/mobile/src/sync/account.ts';
import type { Collection } from '../apps/mobile/src/sync/collection.ts';
import type { EnqueueOptions } from '../apps/mobile/src/sync/outbox-item.ts';
import type { Resource } from '../apps/mobile/src/sync/resource.ts';
import type { SqlJsDisk } from '../apps/mobile/src/sync/testing/sql-js.ts';
import type { Signal } from '../apps/mobile/src/sync/testing/test-network.ts';
import { TestPhone } from '../apps/mobile/src/sync/testing/test-phone.ts';
import { DatabaseDown } from '../apps/server/src/infra/database/database.ts';
import { onAnotherPhone, type TestPerson } from '../apps/server/src/testing/people.ts';
import { Actor } from './actor.ts';
import type { ActionLog } from './checks/actions.ts';
import type { Backend } from './server.ts';

export interface Screen {
  resource: Resource<unknown, unknown, unknown>;
  params: unknown;
}

export interface HandsetParts {
  app: AppName;
  disk: SqlJsDisk;
  log: ActionLog;
  /** Opens what the app keeps open. It runs at every start. */
  onLaunch(handset: Handset): Promise<unknown>;
}

/** A person with a phone that runs the apps' own sync code. */
export class Handset extends Actor {
  readonly device: TestPhone;
  /** What this run of the app keeps fresh. At the end each must equal the server's. */
  readonly screens = new Map<string, Screen>();
  readonly #parts: HandsetParts;
  readonly #world: Backend['world'];
  #isLaunched = false;
  #hasSignedOut = false;

  constructor(backend: Backend, name: string, person: TestPerson, parts: HandsetParts) {
    super(backend, name, person);
    const { stage, network } = this;
    const { fraction: random, uuid: newId } = stage.dice(`${name}'s phone`);
    this.#parts = parts;
    this.#world = backend.world;
    this.device = new TestPhone({ ...parts, network, clock: stage, random, newId, onError: stage.fail });
    this.skewClock();
  }

  get account(): Account {
    return this.device.account;
  }

  override get api(): Api {
    return this.account.api as Api;
  }

  override get isPresent(): boolean {
    return this.#isLaunched && this.device.isRunning;
  }

  /** By this phone's best guess. */
  now(): Instant {
    return this.account.link.now();
  }

  async launch(): Promise<void> {
    this.#isLaunched = false;
    this.screens.clear();
    await this.device.restart();
    if (this.account.userId === null) await this.#signIn();
    this.#parts.log.watch(this);
    await this.#parts.onLaunch(this);
    this.#isLaunched = true;
  }

  /** It signs in anew at its next start. With no signal, the server hears of this only then, if not later. */
  async signOut(): Promise<void> {
    this.#isLaunched = false;
    this.#hasSignedOut = true;
    this.#parts.log.wipe(this);
    this.device.kill({ afterStatements: Number.POSITIVE_INFINITY });
    await this.device.phone.signOut();
    const signedOut = this.account;
    await this.stage.wait(this.dice.between(SECOND, 10 * SECOND));
    if (this.account === signedOut) this.device.kill();
  }

  async #signIn(): Promise<void> {
    try {
      if (this.#hasSignedOut) this.person = await onAnotherPhone(this.#world, this.person);
      await this.device.signIn(this.person);
    } catch (error) {
      if (!(error instanceof DatabaseDown || error instanceof Unreachable)) throw error;
      await this.#signIn();
    }
  }

  /** Opens a screen and leaves it open. */
  follow<Data, Row, Params = void>(
    resource: Resource<Data, Row, Params>,
    params?: Params,
  ): Collection<Data, Row, Params> {
    const collection = this.account.open(resource, params as Params);
    const id = `${resource.name} ${params ?? ''}`;
    if (!this.screens.has(id)) collection.hold();
    this.screens.set(id, { resource, params } as Screen);
    return collection;
  }

  sees<Data, Row, Params = void>(resource: Resource<Data, Row, Params>, params?: Params): Data {
    return this.follow(resource, params).view().data;
  }

  /** Insists on a command and saves the row that it returns. */
  async change<Data, Row>(
    resource: Resource<Data, Row, void>,
    send: (api: Api, clientId: string) => Promise<Row>,
  ): Promise<Row> {
    const collection = this.follow(resource);
    const row = await this.insist(send);
    await collection.save(row);
    return row;
  }

  enqueue<A extends Action>(action: A, payload: z.input<A['payload']>, options?: EnqueueOptions): Promise<string> {
    return this.account.outbox.enqueue(action, payload, options);
  }

  skewClock(): void {
    this.device.skew = this.dice.pick([0, 0, 30 * SECOND, 20 * MINUTE, 2 * DAY]) * this.dice.pick([1, -1]);
  }

  setSignal(signal: Signal): void {
    const before = this.network.signal;
    this.device.setSignal(signal);
    // TCP never skips a frame and carries on: a socket that lost one is broken.
    if (before !== 'up' && signal === 'up') this.network.cutSockets();
  }

  close(): void {
    this.device.kill();
    this.#parts.disk.close();
  }
}
