import { CAPTAIN_STATUSES, RIDE_KINDS } from '@river-ferry/domain/captain';
import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { photos } from '../photos/tables.ts';

/** A captain and their one boat. */
export const captains = pgTable(
  'captains',
  {
    /** Their user's. */
    id: uuid()
      .primaryKey()
      .references(() => users.id),
    status: text({ enum: CAPTAIN_STATUSES }).notNull(),
    statusNote: text(),
    boatName: text().notNull(),
    regNumber: text().notNull(),
    capacity: integer().notNull(),
    sealedLicence: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    online: boolean().notNull().default(false),
    /** When the session began that last went online or made an offer. */
    dutySignedInAt: instant(),
    /** The one active ride: a taxi order or a trip. */
    rideKind: text({ enum: RIDE_KINDS }),
    rideId: uuid(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  () => [check('ride_has_a_kind', sql`(ride_id is null) = (ride_kind is null)`)],
);

export type CaptainRow = typeof captains.$inferSelect;

/** Only the latest; no track is kept. No index covers the coordinates, so that a rewrite touches none. */
export const boatPositions = pgTable('boat_positions', {
  captainId: uuid()
    .primaryKey()
    .references(() => captains.id, { onDelete: 'cascade' }),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  heading: doublePrecision(),
  at: instant().notNull(),
});

export type PositionRow = typeof boatPositions.$inferSelect;
