import type { Instant } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import { and, desc, eq, inArray, lt, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { inBatches, readJson, type Store } from './store/store.ts';
import { collections, rows } from './store/tables.ts';

type Header = Omit<typeof collections.$inferSelect, 'id'>;
const NEVER_SAVED: Header = { refreshedAt: null, mark: -1, expiresAt: null };

const PAGE = 200;
/** Smaller, since someone is already using the screen while the rest is read. */
const EARLY_PAGE = 25;

export interface Fetched<Row> {
  /** From `beginFetch`, taken before the request left. */
  since: number;
  rows: readonly Row[];
  /** No fetch brought it, so `since` says nothing of its age. */
  mayBeOld?: boolean;
  /** Keys that the server no longer has. */
  gone?: readonly string[];
  /** Given when `rows` is the whole list, so that every other row goes. */
  whole?: Pick<Header, 'refreshedAt' | 'mark'>;
}

interface Shape<Row> {
  schema: z.ZodType<Row>;
  ignoresVersions?: boolean;
  showsEarly?: boolean;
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

  /** Reads a page at a time, so that a long list holds up neither the screen nor the other collections. */
  load(onFirstRows: () => void): Promise<void> {
    return this.#mutex.runExclusive(async () => {
      const [header = NEVER_SAVED] = await this.#store.run((db) =>
        db.select().from(collections).where(eq(collections.id, this.#id)),
      );
      const byKey = new Map<string, Row>();
      let isWhole = true;
      const noteGap = (): void => {
        isWhole = false;
      };
      this.#json.clear();
      for await (const page of this.#pages()) {
        for (const { key, json } of page) {
          const row = readJson(this.#shape.schema, json, noteGap);
          this.#json.set(key, json);
          if (row === undefined) noteGap();
          else byKey.set(key, row);
        }
        if (this.#shape.showsEarly && this.byKey.size === 0) {
          this.byKey = new Map(byKey);
          onFirstRows();
        }
      }
      this.byKey = byKey;
      // With a row unreadable the list is no longer whole, and the next refresh must fetch all of it.
      this.header = isWhole ? header : { ...header, refreshedAt: null };
    });
  }

  /** Highest key first. */
  async *#pages(): AsyncGenerator<{ key: string; json: string }[]> {
    const size = this.#shape.showsEarly ? EARLY_PAGE : PAGE;
    let last: string | undefined;
    do {
      const where = and(eq(rows.collection, this.#id), last === undefined ? undefined : lt(rows.key, last));
      const page = await this.#store.run((db) =>
        db.select({ key: rows.key, json: rows.json }).from(rows).where(where).orderBy(desc(rows.key)).limit(size),
      );
      yield page;
      last = page[size - 1]?.key;
    } while (last !== undefined);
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
