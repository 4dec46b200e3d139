import { type Api, Unreachable } from '@river-ferry/contract/client';
import { type Topic, type TopicEvent, topic } from '@river-ferry/contract/topics';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { Fetcher, isDenial } from './fetcher.ts';
import type { Outbox } from './outbox.ts';
import { Overlay } from './overlay.ts';
import type { Cancel, Ports } from './ports.ts';
import type { Realtime } from './realtime.ts';
import { Refresher } from './refresher.ts';
import type { Resource } from './resource.ts';
import { SavedRows } from './saved-rows.ts';
import { Signal } from './signal.ts';
import type { Store } from './store/store.ts';

const DEFAULT_LIFETIME = 30 * DAY;

export interface CollectionContext {
  ports: Ports;
  store: Store;
  api: Api;
  outbox: Outbox;
  realtime: Realtime;
  userId: string;
  now(): Instant;
  isOnline(): boolean;
  /** False while offline, signed out or still sending the outbox after a reconnection. */
  canRefresh(): boolean;
}

export interface View<Data> {
  data: Data;
  /** `ready` whenever there is something to show, however old. The others say why there is nothing. */
  status: 'loading' | 'ready' | 'failed' | 'offline';
  /** When the server last confirmed it. */
  updatedAt: Instant | null;
  /** Why the last refresh failed, also when saved data is shown. */
  error: unknown;
}

/** One resource under one set of parameters: what is saved of it, with pending actions laid over. */
export class Collection<Data, Row, Params> {
  readonly changed = new Signal();
  /** Resolves once the saved rows have been read. */
  readonly loaded: Promise<void>;
  readonly #resource: Resource<Data, Row, Params>;
  readonly #context: CollectionContext;
  readonly #topics: Topic[];
  readonly #saved: SavedRows<Row>;
  readonly #overlay: Overlay<Data, Row, Params>;
  readonly #fetcher: Fetcher<Data, Row, Params>;
  readonly #whole: Refresher;
  readonly #rows = new Map<string, Refresher>();
  readonly #holds = new Set<{ key?: string }>();
  readonly #views = new Map<string | undefined, View<unknown>>();
  #unfollow: Cancel[] = [];
  #isLoaded = false;

  constructor(id: string, resource: Resource<Data, Row, Params>, params: Params, context: CollectionContext) {
    const { ports, store, userId, now } = context;
    const scope = { params, userId };
    this.#resource = resource;
    this.#context = context;
    this.#topics = resource.refreshOn ? (resource.topics?.(scope) ?? [topic('user', userId)]) : [];
    this.#overlay = new Overlay(resource, scope);
    this.#saved = new SavedRows(store, id, {
      ...resource,
      expiresAt: (rows) =>
        resource.expiresAt?.(resource.fromRows(rows), params) ??
        (params === undefined ? null : now() + DEFAULT_LIFETIME),
    });
    this.#fetcher = new Fetcher(resource, scope, this.#saved, context);
    this.#whole = this.#refresher(() => this.#fetchWhole(), resource.minInterval);
    if (resource.outlives) this.changed.listen(() => this.#dropOutlivedRefusals());
    this.loaded = this.#load().catch(ports.onError);
  }

  get isLoaded(): boolean {
    return this.#isLoaded;
  }

  /** The last fetch of the whole, or of one row, got no answer. */
  get isUnanswered(): boolean {
    return this.#refreshers().some(({ error }) => error instanceof Unreachable);
  }

  /** The same object until something in it changes. */
  view(): View<Data> {
    const data = this.#data();
    const { error } = this.#whole;
    const hasData =
      this.#resource.toRows(data).length > 0 || (this.#saved.header.refreshedAt !== null && !isDenial(error));
    return this.#viewOf(undefined, data, hasData, error);
  }

  rowView(key: string): View<Row | null> {
    const row = this.#resource.toRows(this.#data()).find((candidate) => this.#resource.key(candidate) === key) ?? null;
    return this.#viewOf(key, row, row !== null, this.#rows.get(key)?.error ?? null);
  }

  /** Keeps it fresh until released. With a key, that row is also fetched by itself, and kept even if it isn't listed. */
  hold(key?: string): Cancel {
    const hold = { key };
    this.#holds.add(hold);
    if (this.#holds.size === 1) this.#follow();
    if (key !== undefined && !(this.#saved.byKey.has(key) && this.#isLive())) this.#refresherOf(key).invalidate();
    return () => {
      if (this.#holds.delete(hold) && this.#holds.size === 0) for (const cancel of this.#unfollow) cancel();
    };
  }

  /** Fetches everything, or one row, because a person asked. A failure shows in the view. */
  refresh(key?: string): Promise<void> {
    this.#fetcher.wantsEverything ||= key === undefined;
    return this.#refresherOf(key).force();
  }

  /**
   * Shows the row that a command returned, and fetches it anew. The answer to a repeated command is its first answer,
   * however old, and no version gives that away once a refresh has removed the row.
   */
  async save(row: Row): Promise<void> {
    await this.receive(row);
    this.#refresherOf(this.#resource.key(row)).invalidate();
  }

  /** Saves a row that came whole over the socket. */
  async receive(row: Row): Promise<void> {
    await this.#saved.merge({ since: this.#saved.beginFetch(), rows: [row], mayBeOld: true });
    this.changed.emit();
  }

  /** Its time was up and it has left the disk. The phone's clock may have jumped, so the server is asked again. */
  async noteExpired(): Promise<void> {
    await this.#load();
    this.#fetcher.wantsEverything = true;
    this.invalidate();
  }

  invalidate(): void {
    this.#whole.invalidate();
  }

  async resume(): Promise<void> {
    await Promise.all(this.#refreshers().map((refresher) => refresher.resume()));
  }

  poll(evenIfLive: boolean): void {
    if (evenIfLive ? this.#topics.length > 0 : !this.#isLive()) this.invalidate();
  }

  shows(actionName: string): boolean {
    return this.#resource.actions?.some(({ name }) => name === actionName) ?? false;
  }

  close(): void {
    for (const refresher of this.#refreshers()) refresher.close();
  }

  async #load(): Promise<void> {
    try {
      await this.#saved.load(() => this.changed.emit());
    } finally {
      this.#isLoaded = true;
      this.changed.emit();
    }
  }

  #dropOutlivedRefusals(): void {
    const { outbox, ports } = this.#context;
    for (const item of outbox.items) {
      const isOutlived =
        item.state === 'refused' && this.shows(item.action) && this.#resource.outlives?.(this.#data(), item);
      if (isOutlived) outbox.dismiss(item.clientId).catch(ports.onError);
    }
  }

  #isLive(): boolean {
    return this.#topics.every((name) => this.#context.realtime.isLive(name));
  }

  #data(): Data {
    const { byKey, header } = this.#saved;
    const isBlank = this.#isLoaded && byKey.size === 0 && header.refreshedAt === null;
    const items = this.#isLoaded ? this.#context.outbox.items : [];
    return this.#overlay.over((isBlank && this.#resource.bundled) || byKey, items, header.mark);
  }

  #viewOf<Shown>(key: string | undefined, data: Shown, hasData: boolean, error: unknown): View<Shown> {
    const status = hasData ? 'ready' : this.#whyEmpty(error);
    const updatedAt = this.#saved.header.refreshedAt;
    const last = this.#views.get(key) as View<Shown> | undefined;
    const isSame =
      last?.data === data && last.status === status && last.updatedAt === updatedAt && last.error === error;
    if (last && isSame) return last;
    const view: View<Shown> = { data, status, updatedAt, error };
    this.#views.set(key, view);
    return view;
  }

  #whyEmpty(error: unknown): View<Data>['status'] {
    if (!this.#isLoaded) return 'loading';
    if (!this.#context.isOnline()) return 'offline';
    return error ? 'failed' : 'loading';
  }

  #follow(): void {
    const listener = { onEvent: (event: TopicEvent) => this.#onEvent(event), onGap: () => this.invalidate() };
    this.#unfollow = this.#topics.map((name) => this.#context.realtime.follow(name, listener));
    this.invalidate();
  }

  #onEvent(event: TopicEvent): void {
    if (event.kind === 'changed' && this.#resource.refreshOn?.includes(event.what)) {
      this.#refresherOf(event.id).invalidate();
    }
  }

  #refreshers(): Refresher[] {
    return [this.#whole, ...this.#rows.values()];
  }

  #refresherOf(key: string | undefined): Refresher {
    if (key === undefined || !this.#resource.fetchRow) return this.#whole;
    const refresher = this.#rows.get(key) ?? this.#refresher(() => this.#fetcher.fetchRow(key));
    this.#rows.set(key, refresher);
    return refresher;
  }

  #refresher(fetch: () => Promise<void>, minInterval?: number): Refresher {
    return new Refresher(this.#context.ports, {
      fetch: () => this.loaded.then(fetch),
      canRun: () => this.#holds.size > 0 && this.#context.canRefresh(),
      onSettled: () => this.changed.emit(),
      minInterval,
    });
  }

  async #fetchWhole(): Promise<void> {
    const heldKeys = (): string[] => [...this.#holds].flatMap(({ key }) => key ?? []);
    const unlisted = await this.#fetcher.fetchWhole(heldKeys, () => this.changed.emit());
    for (const key of unlisted) this.#refresherOf(key).invalidate();
  }
}
