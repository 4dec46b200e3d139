import type { Instant } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { inBatches, parseJson, type Store } from './store/store.ts';
import { collections, rows } from './store/tables.ts';

type Header = Omit<typeof collections.$inferSelect, 'id'>;
const NEVER_SAVED: Header = { refreshedAt: null, mark: -1, expiresAt: null };

export interface Fetched<Row> {
  /** From `beginFetch`, taken before the request left. */
  since: number;
  rows: readonly Row[];
  /** The answer to a command, which may be a replay of its first answer. */
  mayBeOld?: boolean;
  /** Keys that the server no longer has. */
  gone?: readonly string[];
  /** Given when `rows` is the whole list, so that every other row goes. */
  whole?: Pick<Header, 'refreshedAt' | 'mark'>;
}

interface Shape<Row> {
  schema: z.ZodType<Row>;
  ignoresVersions?: boolean;
  key(row: Row): string;
  expiresAt(rows: Row[]): Instant | null;
}

/** The rows of one collection on disk, with their mirror in memory. It settles races between replies. */
export class SavedRows<Row> {
  readonly #store: Store;
  readonly #id: string;
  readonly #shape: Shape<Row>;
  readonly #mutex = new Mutex();
  /** For each key, the newest fetch that has spoken of it, removals included. */
  readonly #heardAt = new Map<string, number>();
  /** For each key, the last fetch that had begun when its row was saved. */
  readonly #savedAt = new Map<string, number>();
  readonly #json = new Map<string, string>();
  #wholeHeardAt = 0;
  #fetches = 0;
  /** Replaced, never changed, so that a reader can tell a change by identity. */
  byKey: ReadonlyMap<string, Row> = new Map();
  header = NEVER_SAVED;

  constructor(store: Store, id: string, shape: Shape<Row>) {
    this.#store = store;
    this.#id = id;
    this.#shape = shape;
  }

  load(): Promise<void> {
    return this.#mutex.runExclusive(async () => {
      const [[header = NEVER_SAVED], saved] = await this.#store.run(
        async (db) =>
          [
            await db.select().from(collections).where(eq(collections.id, this.#id)),
            await db.select({ key: rows.key, json: rows.json }).from(rows).where(eq(rows.collection, this.#id)),
          ] as const,
      );
      const byKey = new Map<string, Row>();
      this.#json.clear();
      for (const { key, json } of saved) {
        const row = parseJson(this.#shape.schema, json);
        this.#json.set(key, json);
        if (row !== undefined) byKey.set(key, row);
      }
      this.byKey = byKey;
      // With a row unreadable the list is no longer whole, and the next refresh must fetch all of it.
      this.header = byKey.size < saved.length ? { ...header, refreshedAt: null } : header;
    });
  }

  beginFetch(): number {
    return ++this.#fetches;
  }

  merge(fetched: Fetched<Row>): Promise<void> {
    return this.#mutex.runExclusive(async () => {
      const { since, whole, gone = [], mayBeOld } = fetched;
      const isNews = (key: string): boolean => since >= Math.max(this.#heardAt.get(key) ?? 0, this.#wholeHeardAt);
      const listed = new Map(fetched.rows.map((row) => [this.#shape.key(row), row]));
      const absent = whole ? [...this.#json.keys()].filter((key) => !listed.has(key)) : gone;
      const removed = absent.filter((key) => isNews(key) && this.#json.has(key));

      const byKey = new Map(this.byKey);
      const written: { key: string; json: string }[] = [];
      for (const key of removed) byKey.delete(key);
      for (const [key, row] of listed) {
        const saved = byKey.get(key);
        const ahead = this.#shape.ignoresVersions ? 0 : versionOf(row) - versionOf(saved);
        // A lower version that lost no race means that the server was restored from a backup, and it has the last word.
        const isOvertaken = ahead < 0 && (mayBeOld || since <= (this.#savedAt.get(key) ?? 0));
        if (row === saved || isOvertaken || !(ahead > 0 || isNews(key))) continue;
        const json = JSON.stringify(row);
        if (saved !== undefined && json === this.#json.get(key)) continue;
        written.push({ key, json });
        byKey.set(key, row);
      }

      const isNewestWhole = whole && since >= this.#wholeHeardAt;
      const expiresAt = this.#shape.expiresAt([...byKey.values()]);
      const header = { ...this.header, ...(isNewestWhole ? whole : {}), expiresAt };
      await this.#write(header, written, removed);

      this.header = header;
      if (written.length + removed.length > 0) this.byKey = byKey;
      for (const { key, json } of written) this.#json.set(key, json);
      for (const { key } of written) this.#savedAt.set(key, this.#fetches);
      for (const key of removed) this.#json.delete(key);
      if (isNewestWhole) this.#wholeHeardAt = since;
      else if (!whole) for (const key of [...listed.keys(), ...gone]) if (isNews(key)) this.#heardAt.set(key, since);
    });
  }

  #write(
    { refreshedAt, mark, expiresAt }: Header,
    written: { key: string; json: string }[],
    removed: string[],
  ): Promise<void> {
    const collection = this.#id;
    const header = { refreshedAt, mark, expiresAt };
    return this.#store.transaction(async (tx) => {
      await tx
        .insert(collections)
        .values({ id: collection, ...header })
        .onConflictDoUpdate({ target: collections.id, set: header });
      await inBatches(removed, (keys) =>
        tx.delete(rows).where(and(eq(rows.collection, collection), inArray(rows.key, keys))),
      );
      await inBatches(written, (batch) =>
        tx
          .insert(rows)
          .values(batch.map((row) => ({ collection, ...row })))
          .onConflictDoUpdate({ target: [rows.collection, rows.key], set: { json: sql`excluded.json` } }),
      );
    });
  }
}

/** NaN for no row or a row with no version, which is then neither ahead nor behind. */
function versionOf(row: unknown): number {
  const version = (row as { version?: unknown } | undefined)?.version;
  return typeof version === 'number' ? version : Number.NaN;
}

/** Deletes every collection whose time is up, opened or not, and returns their ids. */
export async function deleteExpired(store: Store, now: Instant): Promise<string[]> {
  const isExpired = lte(collections.expiresAt, now);
  const expired = await store.run((db) => db.select({ id: collections.id }).from(collections).where(isExpired));
  if (expired.length > 0) {
    await store.transaction(async (tx) => {
      const ids = tx.select({ id: collections.id }).from(collections).where(isExpired);
      await tx.delete(rows).where(inArray(rows.collection, ids));
      await tx.delete(collections).where(isExpired);
    });
  }
  return expired.map(({ id }) => id);
}
