import type { Api } from '@river-ferry/contract/client';
import type { CommandSender } from '@river-ferry/contract/command-sender';
import type { PlainApi } from '@river-ferry/contract/commands';
import { type WipeCause, wipeCauseOf } from '@river-ferry/contract/devices';
import type { Report } from '@river-ferry/contract/realtime';
import { commonRefusals, isRefusal } from '@river-ferry/contract/refusal';
import { SECOND } from '@river-ferry/domain/time';
import type { z } from 'zod';
import { Collection, type CollectionContext } from './collection.ts';
import { openCommands } from './commands.ts';
import type { Link } from './link.ts';
import { Outbox } from './outbox.ts';
import type { Cancel, Ports } from './ports.ts';
import { Realtime } from './realtime.ts';
import type { Resource } from './resource.ts';
import { bookingsResource } from './resources/bookings.ts';
import { userResource } from './resources/user.ts';
import { deleteExpired } from './saved-rows.ts';
import type { Settings } from './settings.ts';
import { Signal } from './signal.ts';
import type { Store } from './store/store.ts';
import { Timer, waitAtMost } from './timers.ts';

export const POLL_INTERVAL = 15 * SECOND;
/** Every so many polls, live topics are polled too: a server that dies just after a commit never sends its event. */
export const POLLS_PER_FULL_ROUND = 20;
/** Subscribing first saves a second refresh, but a blocked socket mustn't keep anyone waiting. */
const SOCKET_HEAD_START = SECOND;

/** `expired` follows a plain 401: the saved data and the outbox stay, and nothing is sent until the same user signs in. */
export type SessionStatus = 'signed_out' | 'signed_in' | 'expired';

export interface AccountContext {
  ports: Ports;
  store: Store;
  settings: Settings;
  link: Link;
  userId: string | null;
  token: string | null;
}

type AnyCollection = Collection<unknown, unknown, unknown>;

/** One user's data and traffic, from sign-in to sign-out. The next user gets a new one, and this one falls silent. */
export class Account {
  readonly statusChanged = new Signal<SessionStatus>();
  /** The server has said that this device must wipe itself. */
  readonly revoked = new Signal<WipeCause>();
  readonly userId: string | null;
  readonly outbox: Outbox;
  readonly commands: CommandSender;
  readonly realtime: Realtime;
  readonly ports: Ports;
  readonly link: Link;
  readonly #store: Store;
  readonly #bearerApi: Api;
  readonly #shared: CollectionContext;
  readonly #collections = new Map<string, AnyCollection>();
  readonly #poll: Timer;
  readonly #cancels: Cancel[];
  #token: string | null;
  #catchUps = 0;
  #polls = 0;
  #isClosed = false;

  constructor({ ports, store, settings, link, userId, token }: AccountContext) {
    this.userId = userId;
    this.#token = token;
    this.ports = ports;
    this.link = link;
    this.#store = store.fork();
    this.#bearerApi = link.api(token);
    this.#poll = new Timer(ports.clock);

    const canSend = (): boolean => this.#token !== null && link.isOnline;
    const common = { ports, store: this.#store, api: this.#call, userId: userId ?? '', now: link.now };
    this.outbox = new Outbox({ ...common, canSend });
    this.commands = openCommands({
      ports,
      link,
      settings,
      api: this.#callInTurn,
      isClosed: () => this.#isClosed,
      refresh: () => this.#refreshAfterLostCommand(),
    });
    this.realtime = new Realtime({
      ports,
      onServerTime: (now) => link.noteServerTime(now),
      // Only an answer over HTTP ends a session.
      onLost: (isSessionRefused) => void (isSessionRefused ? this.open(userResource).refresh() : link.probe()),
    });
    this.#shared = {
      ...common,
      outbox: this.outbox,
      realtime: this.realtime,
      isOnline: canSend,
      canRefresh: () => canSend() && this.#catchUps === 0,
    };
    this.#cancels = [
      link.onlineChanged.listen((isOnline) => this.#onOnlineChanged(isOnline)),
      link.clockChanged.listen(() => void this.outbox.holdOverdue().catch(ports.onError)),
      this.outbox.changed.listen(() => this.#redraw()),
      this.outbox.answered.listen((items) => this.#onAnswered(new Set(items.map(({ action }) => action)))),
    ];
  }

  get status(): SessionStatus {
    if (this.userId === null) return 'signed_out';
    return this.#token === null ? 'expired' : 'signed_in';
  }

  /** A direct request. A command goes through `commands`. */
  get api(): PlainApi {
    return this.#callInTurn;
  }

  async load(): Promise<void> {
    await deleteExpired(this.#store, this.link.sureNow());
    await this.outbox.load();
    await this.open(userResource).loaded;
    this.#planPoll();
  }

  /** The one collection for this resource and these parameters. Opening it reads the disk; `hold` keeps it fresh. */
  open<Data, Row>(resource: Resource<Data, Row, void>): Collection<Data, Row, void>;
  open<Data, Row, Params>(resource: Resource<Data, Row, Params>, params: Params): Collection<Data, Row, Params>;
  open(resource: Resource<unknown, unknown, unknown>, params?: unknown): AnyCollection {
    const id = params === undefined ? resource.name : `${resource.name}:${JSON.stringify(params)}`;
    const collection = this.#collections.get(id) ?? new Collection(id, resource, params, this.#shared);
    this.#collections.set(id, collection);
    return collection;
  }

  /** Sends something that is stale in seconds: over the socket if it is up, else by `overHttp`, else not at all. */
  async report<R extends Report>(
    { name }: R,
    payload: z.input<R['payload']>,
    overHttp: (api: Api) => Promise<unknown>,
  ): Promise<void> {
    if (!this.realtime.send({ type: 'report', name, payload }) && this.#shared.isOnline()) await overHttp(this.#call);
  }

  /** After a start, a reconnection or a return to the foreground: send the outbox, then refresh. */
  async catchUp(): Promise<void> {
    if (this.#token === null || !this.link.isOnline) return;
    this.#catchUps++;
    try {
      this.realtime.start(this.#token);
      await Promise.all([this.outbox.drain(), this.#socketHeadStart()]);
      for (const collection of this.#collections.values()) collection.invalidate();
    } finally {
      this.#catchUps--;
    }
    const collections = [...this.#collections.values()];
    await Promise.all([...collections.map((collection) => collection.resume()), this.#settleCommands()]);
    const hasFailed = collections.some(({ isUnanswered }) => isUnanswered);
    if (this.#shared.canRefresh() && !hasFailed) await this.outbox.forgetDelivered().catch(this.ports.onError);
  }

  close(): void {
    this.#isClosed = true;
    this.#token = null;
    this.#store.close();
    this.#poll.clear();
    this.outbox.close();
    this.realtime.stop();
    for (const cancel of this.#cancels) cancel();
    for (const collection of this.#collections.values()) collection.close();
  }

  /** A request that writes waits for the outbox, since it may lean on a queued document or e-mail. */
  readonly #callInTurn: Api = async (route, ...request) => {
    if (route.method !== 'GET') await this.outbox.drain();
    return this.#call(route, ...request);
  };

  readonly #call: Api = async (route, ...request) => {
    if (route.access !== 'public' && this.#token === null) throw commonRefusals.not_signed_in();
    try {
      return await this.#bearerApi(route, ...request);
    } catch (error) {
      if (isRefusal(error, 'not_signed_in')) this.#expire(wipeCauseOf(error));
      throw error;
    }
  };

  async #settleCommands(): Promise<void> {
    if (this.#shared.isOnline()) await this.commands.settle().catch(this.ports.onError);
  }

  /** The next hold is built from the saved bookings, so those are waited for. */
  #refreshAfterLostCommand(): Promise<void> {
    for (const collection of this.#collections.values()) collection.invalidate();
    return this.open(bookingsResource).refresh();
  }

  #expire(cause: WipeCause | undefined): void {
    if (this.#token === null) return;
    this.#token = null;
    this.realtime.stop();
    if (cause) this.revoked.emit(cause);
    else this.statusChanged.emit(this.status);
    this.#redraw();
  }

  async #socketHeadStart(): Promise<void> {
    if (!this.realtime.isConnecting) return;
    let stopListening: Cancel | undefined;
    const settled = new Promise<void>((resolve) => {
      stopListening = this.realtime.settled.listen(resolve);
    });
    await waitAtMost(this.ports.clock, SOCKET_HEAD_START, settled);
    stopListening?.();
  }

  #onOnlineChanged(isOnline: boolean): void {
    if (isOnline) void this.catchUp();
    else this.realtime.stop();
    this.#redraw();
  }

  #onAnswered(actionNames: Set<string>): void {
    this.realtime.resubscribe();
    for (const collection of this.#collections.values()) {
      if ([...actionNames].some((name) => collection.shows(name))) collection.invalidate();
    }
  }

  #redraw(): void {
    for (const collection of this.#collections.values()) collection.changed.emit();
  }

  #planPoll(): void {
    this.#poll.set(POLL_INTERVAL, () => {
      this.#planPoll();
      this.realtime.resubscribe();
      const isFullRound = ++this.#polls % POLLS_PER_FULL_ROUND === 0;
      for (const collection of this.#collections.values()) collection.poll(isFullRound);
      void this.#settleCommands();
      this.#dropExpired().catch(this.ports.onError);
    });
  }

  async #dropExpired(): Promise<void> {
    for (const id of await deleteExpired(this.#store, this.link.sureNow()))
      await this.#collections.get(id)?.noteExpired();
  }
}
