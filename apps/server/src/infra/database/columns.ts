import { type Instant, isoUtc } from '@river-ferry/domain/time';
import { type Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

const toDriver = (value: Instant | null): string | null => (value === null ? null : isoUtc(value));

/** A `timestamptz` that the code sees as an `Instant`. */
export const instant = customType<{ data: Instant; driverData: string | null }>({
  dataType: () => 'timestamptz',
  toDriver,
  fromDriver: (text) => Date.parse(String(text)),
});

/** An instant inside raw SQL, or a prepared statement's slot for one. */
export function atInstant(value: Instant | Placeholder): SQL {
  return sql`${sql.param(value as Instant, { mapToDriverValue: toDriver })}::timestamptz`;
}

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A sum as a number, and 0 over no rows. */
export function total(amount: SQLWrapper, where: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${where}), 0)`.mapWith(Number);
}
