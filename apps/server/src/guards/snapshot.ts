import { type SQL, sql } from 'drizzle-orm';
import type { World } from '../testing/open-world.ts';

/** Every row of the database, each as its table's name, a space and its text. */
export type Rows = ReadonlySet<string>;

/** A refusal is remembered under its sender's `clientId`, and an attempt counts towards a limit. */
const BOOKKEEPING = /^(answers|quotas|sign_ins) /;

export interface Snapshots {
  take(): Promise<Rows>;
  restore(rows: Rows): Promise<void>;
}

const tableOf = (row: string): string => row.slice(0, row.indexOf(' '));

function without(rows: Rows, others: Rows): string[] {
  return [...rows].filter((row) => !others.has(row));
}

export function writesBetween(before: Rows, after: Rows): { gone: string[]; added: string[] } {
  const counts = (row: string): boolean => !BOOKKEEPING.test(row);
  return { gone: without(before, after).filter(counts), added: without(after, before).filter(counts) };
}

export async function openSnapshots({ app }: World): Promise<Snapshots> {
  async function column(query: SQL): Promise<string[]> {
    const found = await app.read(async ({ db }) => db.select({ line: sql<string>`line` }).from(sql`(${query}) found`));
    return found.map(({ line }) => line);
  }
  const tables = await column(sql`select tablename::text as line from pg_tables where schemaname = 'public'`);
  const everything = sql.raw(
    tables.map((name) => `select '${name} ' || t::text as line from "${name}" t`).join(' union all '),
  );
  const take = async (): Promise<Rows> => new Set(await column(everything));

  async function restore(rows: Rows): Promise<void> {
    const now = await take();
    const touched = new Set([...without(rows, now), ...without(now, rows)].map(tableOf));
    if (touched.size === 0) return;
    await app.transaction(async ({ db }) => {
      // The replica role turns off foreign keys and the ledger's trigger.
      await db.execute(sql`set local session_replication_role = replica`);
      for (const name of touched) {
        const table = sql.identifier(name);
        const texts = [...rows].filter((row) => tableOf(row) === name).map((row) => row.slice(name.length + 1));
        await db.execute(sql`delete from ${table}`);
        await db.execute(sql`
          insert into ${table} overriding system value
          select (saved::${table}).* from json_array_elements_text(${JSON.stringify(texts)}::text::json) saved`);
      }
    });
  }
  return { take, restore };
}
