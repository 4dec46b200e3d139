import { type Column, getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database.ts';

export type Slots<Values> = { [Name in keyof Values]-?: Placeholder<Name & string, Values[Name]> };

/** Sends its SQL before it returns, so statements run in the order of their calls even when awaited together. */
export type Statement<Values, Result> = (scope: { db: Db }, values: Values) => Promise<Result>;

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const slots = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });
let statementCount = 0;

/** For hot paths: Drizzle builds the SQL, and PostgreSQL plans it, once for each connection. */
export function prepared<Values extends object, Result>(
  build: (db: Db, slot: Slots<Values>) => { prepare(name: string): Executable<Result> },
): Statement<Values, Result> {
  statementCount += 1;
  const name = `s${statementCount}`;
  const built = new WeakMap<Db, Executable<Result>>();
  return ({ db }, values) => {
    const statement = built.get(db) ?? build(db, slots as Slots<Values>).prepare(name);
    built.set(db, statement);
    return statement.execute(values as Record<string, unknown>);
  };
}

function columnsOf(table: PgTable): { key: string; name: string; column: Column; isJson: boolean }[] {
  return Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    name: toSnakeCase(key),
    column,
    isJson: column.dataType === 'json' || column.dataType === 'array',
  }));
}

/**
 * Inserts any number of rows through one prepared statement. Only constant column defaults are applied.
 * Given a unique column, it writes over the rows that already have that value.
 */
export function insertInto<Table extends PgTable>(
  table: Table,
  overwriteBy?: PgColumn,
): Statement<readonly Table['$inferInsert'][], unknown> {
  const columns = columnsOf(table);
  const names = sql.raw(columns.map(({ name }) => `"${name}"`).join(', '));
  const insert = prepared((db, slot: Slots<{ rows: string }>) => {
    const query = db
      .insert(table as PgTable)
      .select(sql`select ${names} from json_populate_recordset(null::${table}, ${slot.rows}::text::json)`);
    if (!overwriteBy) return query;
    const set = Object.fromEntries(columns.map(({ key, name }) => [key, sql.raw(`excluded."${name}"`)]));
    return query.onConflictDoUpdate({ target: overwriteBy, set });
  });
  function encode(row: Record<string, unknown>): Record<string, unknown> {
    const encoded: Record<string, unknown> = {};
    for (const { key, name, column, isJson } of columns) {
      const value = row[key] === undefined ? column.default : row[key];
      if (value !== undefined && value !== null) encoded[name] = isJson ? value : column.mapToDriverValue(value);
    }
    return encoded;
  }
  return (scope, rows) => insert(scope, { rows: JSON.stringify(rows.map(encode)) });
}

function packing<Table extends PgTable>(table: Table): { packed: SQL; unpack(row: unknown[]): Table['$inferSelect'] } {
  const columns = columnsOf(table);
  const values = columns.map(({ name }) => sql`${table}.${sql.identifier(name)}`);
  return {
    packed: sql`json_build_array(${sql.join(values, sql`, `)})`,
    unpack(row) {
      const unpacked: Record<string, unknown> = {};
      for (const [position, { key, column, isJson }] of columns.entries()) {
        const value = row[position];
        unpacked[key] = value === null || isJson ? value : column.mapFromDriverValue(value);
      }
      return unpacked as Table['$inferSelect'];
    },
  };
}

/** A row as one field. The driver's cost grows with a reply's columns, which tells on a hot, wide query. */
export function wholeRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const { packed, unpack } = packing(table);
  return packed.mapWith(unpack);
}

/** The same for the outer side of a join. */
export function wholeRowOrNull<Table extends PgTable & { id: Column }>(
  table: Table,
): SQL<Table['$inferSelect'] | null> {
  const { packed, unpack } = packing(table);
  return sql`case when ${table.id} is not null then ${packed} end`.mapWith(unpack);
}

/** A table's matching rows as one field of an outer query, so that a whole record comes from one snapshot. */
export function nestedRows<Table extends PgTable>(
  table: Table,
  where: SQL | undefined,
  order: SQL,
): SQL<Table['$inferSelect'][]> {
  const { packed, unpack } = packing(table);
  return sql`(select coalesce(json_agg(${packed} order by ${order}), '[]') from ${table} where ${where})`.mapWith(
    (rows: unknown[][]) => rows.map(unpack),
  );
}
