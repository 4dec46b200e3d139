import { type ActionResult, sendActions } from '@river-ferry/contract/actions';
import { type Api, Unreachable } from '@river-ferry/contract/client';
import { invalidRequest, isRefusal } from '@river-ferry/contract/refusal';
import type { Action } from '@river-ferry/contract/route';
import { DAY, type Instant, isoUtc } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import { inArray, max, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type EnqueueOptions, isRefusedAlike, isRetryOf, isUnsent, nextBatch, OutboxItem } from './outbox-item.ts';
import type { Ports } from './ports.ts';
import { Signal } from './signal.ts';
import { inBatches, parseJson, type Store } from './store/store.ts';
import { collections, outbox } from './store/tables.ts';
import { Backoff, Timer } from './timers.ts';

const KEEP_DONE_FOR = DAY;

export interface OutboxContext {
  ports: Ports;
  store: Store;
  api: Api;
  userId: string;
  now(): Instant;
  canSend(): boolean;
}

interface Change {
  put?: OutboxItem[];
  remove?: OutboxItem[];
}

/** The queue of actions. The table is the queue; memory only mirrors what has been committed. */
export class Outbox {
  readonly changed = new Signal();
  /** Items that the server has just answered, either way. */
  readonly answered = new Signal<OutboxItem[]>();
  readonly #context: OutboxContext;
  readonly #changing = new Mutex();
  readonly #draining = new Mutex();
  readonly #retry: Backoff;
  readonly #nextHold: Timer;
  #items: readonly OutboxItem[] = [];
  #lastSeq = 0;
  #mark = 0;

  constructor(context: OutboxContext) {
    this.#context = context;
    this.#retry = new Backoff(context.ports);
    this.#nextHold = new Timer(context.ports.clock);
  }

  /** In the order of sending. */
  get items(): readonly OutboxItem[] {
    return this.#items;
  }

  /** A fetch that begins now shows the effect of every item whose `mark` is at most this. */
  get mark(): number {
    return this.#mark;
  }

  async load(): Promise<void> {
    const { store, userId } = this.#context;
    const saved = await store.run((db) => db.select().from(outbox).orderBy(outbox.seq));
    const [newest] = await store.run((db) => db.select({ mark: max(collections.mark) }).from(collections));
    this.#items = saved.flatMap((row) => (row.userId === userId && parseJson(OutboxItem, row.json)) || []);
    this.#lastSeq = saved.at(-1)?.seq ?? 0;
    this.#mark = this.#items.reduce((highest, item) => Math.max(highest, item.mark ?? 0), newest?.mark ?? 0);
    await this.holdOverdue();
  }

  /** Resolves with the item's `clientId` once it is on disk. Rejects with `invalid_request` for a bad payload. */
  async enqueue<A extends Action>(
    action: A,
    payload: z.input<A['payload']>,
    { subject, goal, askAfter }: EnqueueOptions = {},
  ): Promise<string> {
    const { error } = action.payload.safeParse(payload);
    if (error) throw invalidRequest(error.issues);
    const createdAt = this.#context.now();
    const item: OutboxItem = {
      seq: ++this.#lastSeq,
      clientId: this.#context.ports.newId(),
      action: action.name,
      payload,
      createdAt,
      attempts: 0,
      state: 'queued',
      subject,
      goal,
      askAfter,
      holdAt: askAfter === undefined ? undefined : createdAt + askAfter,
    };
    await this.#change(() => ({ put: [item], remove: this.#items.filter((earlier) => isRetryOf(item, earlier)) }));
    // A new item doesn't cut short the wait after a failure.
    void this.#draining.runExclusive(() => (this.#retry.isSet ? undefined : this.#sendAll()));
    return item.clientId;
  }

  /** Lets a held item go out after all. */
  async confirm(clientId: string): Promise<void> {
    await this.#change(() => {
      const item = this.find(clientId);
      if (item?.state !== 'held') return {};
      // The word is good for as long as the first one was: confirmed with no signal, it may go stale again.
      const holdAt = this.#context.now() + (item.askAfter ?? 0);
      return { put: [{ ...item, state: 'queued', holdAt }] };
    });
    void this.drain();
  }

  /** Drops an item that is held or never left the phone, with later ones on its subject. False if it is too late. */
  async discard(clientId: string): Promise<boolean> {
    const { remove } = await this.#change(() => {
      const item = this.find(clientId);
      if (!item || !(item.state === 'held' || item.attempts === 0)) return {};
      const follows = (other: OutboxItem): boolean =>
        item.subject !== undefined && other.subject === item.subject && other.seq > item.seq && isUnsent(other);
      return { remove: [item, ...this.#items.filter(follows)] };
    });
    return remove !== undefined;
  }

  /** The user has seen a refusal, which stands for the earlier ones like it. */
  async dismiss(clientId: string): Promise<void> {
    await this.#change(() => {
      const seen = this.find(clientId);
      return { remove: this.#items.filter((item) => seen && item.seq <= seen.seq && isRefusedAlike(item, seen)) };
    });
  }

  /** Call only after a refresh: until one succeeds, delivered items are all that shows their effect. */
  async forgetDelivered(): Promise<void> {
    const before = this.#context.now() - KEEP_DONE_FOR;
    await this.#change(() => ({ remove: this.#items.filter(({ doneAt }) => doneAt !== undefined && doneAt < before) }));
  }

  async holdOverdue(): Promise<void> {
    await this.#change(() => {
      const now = this.#context.now();
      const overdue = this.#items.filter(({ state, holdAt = Infinity }) => state === 'queued' && holdAt < now);
      return { put: overdue.map((item) => ({ ...item, state: 'held' })) };
    });
  }

  /** Sends until nothing is left or an attempt fails. It never rejects: a failure sets up the next attempt. */
  drain(): Promise<void> {
    return this.#draining.runExclusive(() => this.#sendAll());
  }

  close(): void {
    this.#retry.clear();
    this.#nextHold.clear();
  }

  async #sendAll(): Promise<void> {
    try {
      while (this.#context.canSend() && (await this.#sendBatch())) this.#retry.reset();
    } catch (error) {
      if (!(error instanceof Unreachable || isRefusal(error))) this.#context.ports.onError(error);
      if (this.#context.canSend()) this.#retry.retry(() => void this.drain());
    }
  }

  async #sendBatch(): Promise<boolean> {
    await this.holdOverdue();
    const { put: batch = [] } = await this.#change(() => ({
      put: nextBatch(this.#items).map((item) => ({ ...item, attempts: item.attempts + 1 })),
    }));
    if (batch.length === 0) return false;

    const actions = batch.map(({ clientId, action, payload, createdAt }) => ({
      clientId,
      action,
      payload,
      createdAt: isoUtc(createdAt),
    }));
    const { results } = await this.#context.api(sendActions, { body: { actions } });
    const { put: answered = [] } = await this.#change(() => ({ put: this.#withAnswers(results) }));
    if (answered.length > 0) this.answered.emit(answered);
    if (results.length < batch.length) throw new Unreachable('The server stopped partway through the batch');
    return true;
  }

  #withAnswers(results: ActionResult[]): OutboxItem[] {
    const answers = new Map(results.map((answer) => [answer.clientId, answer]));
    const done = { state: 'done', doneAt: this.#context.now(), mark: ++this.#mark } as const;
    return this.#items.flatMap((item): OutboxItem[] => {
      const answer = answers.get(item.clientId);
      if (!answer) return [];
      return [
        answer.ok ? { ...item, ...done, result: answer.result } : { ...item, state: 'refused', error: answer.error },
      ];
    });
  }

  find(clientId: string): OutboxItem | undefined {
    return this.#items.find((item) => item.clientId === clientId);
  }

  #change(decide: () => Change): Promise<Change> {
    return this.#changing.runExclusive(async () => {
      const change = decide();
      const { put = [], remove = [] } = change;
      if (put.length + remove.length > 0) {
        await writeItems(this.#context, put, remove);
        const replaced = new Set([...put, ...remove].map(({ seq }) => seq));
        this.#items = [...this.#items.filter(({ seq }) => !replaced.has(seq)), ...put].sort((a, b) => a.seq - b.seq);
        this.changed.emit();
      }
      this.#planNextHold();
      return change;
    });
  }

  #planNextHold(): void {
    const { now, ports } = this.#context;
    const times = this.#items.flatMap(({ state, holdAt }) => (state === 'queued' && holdAt) || []);
    if (times.length === 0) this.#nextHold.clear();
    else this.#nextHold.set(Math.min(...times) + 1 - now(), () => void this.holdOverdue().catch(ports.onError));
  }
}

function writeItems({ store, userId }: OutboxContext, put: OutboxItem[], remove: OutboxItem[]): Promise<void> {
  return store.transaction(async (tx) => {
    await inBatches(put, (batch) =>
      tx
        .insert(outbox)
        .values(batch.map((item) => ({ seq: item.seq, userId, json: JSON.stringify(item) })))
        .onConflictDoUpdate({ target: outbox.seq, set: { json: sql`excluded.json` } }),
    );
    await inBatches(
      remove.map(({ seq }) => seq),
      (seqs) => tx.delete(outbox).where(inArray(outbox.seq, seqs)),
    );
  });
}
