import { type OnUnreadable, readTolerantly } from '@river-ferry/contract/tolerant';
import { Mutex } from 'async-mutex';
import { eq, sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { z } from 'zod';
import type { SqlDriver } from '../ports.ts';
import migrations from './migrations/bundle.json';
import { collections, outbox, rows, settings } from './tables.ts';

export type Database = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete' | 'run'>;

/** Work was left over from an account or a run of the app that has ended. */
export class StoreClosed extends Error {
  override readonly name = 'StoreClosed';
}

/** The phone's SQLite. It has one connection, so every use waits its turn. */
export class Store {
  readonly #db: SqliteRemoteDatabase;
  readonly #mutex: Mutex;
  #isClosed = false;

  private constructor(db: SqliteRemoteDatabase, mutex: Mutex) {
    this.#db = db;
    this.#mutex = mutex;
  }

  static async open(driver: SqlDriver): Promise<Store> {
    const db = drizzle(async (statement, params, method) => {
      const found = await driver.query(statement, params);
      return { rows: method === 'get' ? (found[0] as unknown[]) : found };
    });
    // A browser reads the file page by page, slowly, so large pages speed up a start with many trips saved.
    await db.run(sql`pragma page_size = 32768`);
    // Without it, deleted passports stay readable in the file's free pages.
    await db.run(sql`pragma secure_delete = on`);
    const [applied] = await db.get<[number]>(sql`pragma user_version`);
    if (applied < migrations.length) {
      await db.transaction(async (tx) => {
        for (const statement of migrations.slice(applied).flat()) await tx.run(sql.raw(statement));
        await tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
      });
    }
    return new Store(db, new Mutex());
  }

  /** A handle that is closed by itself, so that a late reply for one user can't land in the next user's data. */
  fork(): Store {
    return new Store(this.#db, this.#mutex);
  }

  close(): void {
    this.#isClosed = true;
  }

  /** For reads and for a write of one statement. Work that was accepted before `close` still runs, in order. */
  run<Result>(work: (db: Database) => PromiseLike<Result>): Promise<Result> {
    if (this.#isClosed) return Promise.reject(new StoreClosed());
    return this.#mutex.runExclusive(async () => await work(this.#db));
  }

  transaction(work: (tx: Database) => Promise<void>): Promise<void> {
    return this.run(() => this.#db.transaction(work));
  }
}

export async function wipeAccount(tx: Database): Promise<void> {
  for (const table of [rows, collections, outbox]) await tx.delete(table);
  await tx.delete(settings).where(eq(settings.scope, 'account'));
}

const ROWS_PER_STATEMENT = 500;

/** One statement per row is very slow in a browser, and SQLite limits the values of one statement. */
export async function inBatches<Item>(items: Item[], write: (batch: Item[]) => PromiseLike<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    await write(items.slice(start, start + ROWS_PER_STATEMENT));
  }
}

/** Stored text may be damaged, or come from another version of the app. Then it counts as absent. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  return orAbsent(() => schema.parse(JSON.parse(json)));
}

/** The same for what the server wrote, which may be newer than this app. */
export function readJson<Value>(
  schema: z.ZodType<Value>,
  json: string,
  onUnreadable?: OnUnreadable,
): Value | undefined {
  return orAbsent(() => readTolerantly(schema, JSON.parse(json), onUnreadable));
}

function orAbsent<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}
