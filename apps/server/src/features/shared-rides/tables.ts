import { AFTER_CANCEL_STATES } from '@river-ferry/domain/taxi';
import { doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { trips } from '../trips/tables.ts';

/** What a shared ride has beyond its trip. */
export const sharedRides = pgTable('shared_rides', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  /** As it stood at publishing. */
  commissionPct: integer().notNull(),
  afterCancel: text({ enum: AFTER_CANCEL_STATES }),
  /** The box around the route, by which a search passes over rides elsewhere. */
  south: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  west: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
});
