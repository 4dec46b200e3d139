import type { Fare, Prices } from '@river-ferry/domain/fares';
import type { Inherited } from '@river-ferry/domain/inheritance';
import { CLAIM_STATES } from '@river-ferry/domain/places';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { type Stop, TRIP_KINDS, TRIP_STATUSES } from '@river-ferry/domain/trip';
import { notInArray, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { piers } from '../piers/tables.ts';
import { layouts, vessels } from '../vessels/tables.ts';

/** A voyage or a shared ride. The row holds all that a sale needs, so that one lock and one read decide it. */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: TRIP_KINDS }).notNull(),
    status: text({ enum: TRIP_STATUSES }).notNull().default('scheduled'),
    /** A voyage's. */
    carrierId: uuid().references(() => carriers.id),
    vesselId: uuid().references(() => vessels.id),
    lineId: uuid(),
    /** Lets an import or a season recognise the voyages that it made. */
    sourceKey: text(),
    /** Shared by the voyages of one file, through all of its editions. */
    importId: uuid(),
    /** Null while the voyage has its timetable's vessel, fares and return rule. */
    inherited: json().$type<Inherited>(),
    /** A shared ride's. */
    captainId: uuid().references(() => users.id),
    vesselName: text().notNull(),
    capacity: integer().notNull(),
    layoutId: text()
      .notNull()
      .references(() => layouts.id),
    stops: json().$type<Stop[]>().notNull(),
    fares: json().$type<Fare[]>().notNull(),
    returnRule: json().$type<ReturnRule>().notNull(),
    /** The carrier's reason for a delay or cancellation. */
    notice: text(),
    /** Expected, at the first and the last stop; derived from `stops`. */
    departAt: instant().notNull(),
    arriveAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.carrierId, table.departAt),
    index().on(table.vesselId, table.departAt),
    index().on(table.lineId, table.departAt).where(sql`line_id is not null`),
    index().on(table.captainId, table.departAt).where(sql`captain_id is not null`),
    index().on(table.departAt).where(sql`kind = 'shared' and status in ('scheduled', 'boarding')`),
    uniqueIndex('one_shared_ride_under_way').on(table.captainId).where(sql`kind = 'shared' and status = 'departed'`),
    uniqueIndex().on(table.carrierId, table.sourceKey),
  ],
);

export type Trip = typeof trips.$inferSelect;

/** The opposite of the rule `isOver`, for a query. */
export const isUnfinished = notInArray(trips.status, ['arrived', 'cancelled']);

/** A ride from a departure to one later stop, as search lists it. */
export interface ListedLeg extends Prices {
  to: number;
  /** With the destination's offset. */
  arriveAt: string;
  stopsBetween: number;
}

/**
 * The search index: a row for each stop of a voyage that is on sale, rewritten whenever its trip is saved. It holds all
 * that a result shows of the timetable, since parsing each voyage's stops and fares would double the cost of a search.
 */
export const departures = pgTable(
  'departures',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    fromStop: integer().notNull(),
    pierId: uuid()
      .notNull()
      .references(() => piers.id),
    /** At the pier. */
    date: date().notNull(),
    leavesAt: instant().notNull(),
    /** Expected, with the pier's offset. */
    departAt: text().notNull(),
    delayMin: integer().notNull(),
    /** Of the vessel's cheapest place. */
    supplement: integer().notNull(),
    /** By destination pier. */
    legs: jsonb().$type<Record<string, ListedLeg>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.fromStop] }), index().on(table.pierId, table.date)],
);

/** Who has which place on which leg. A migration adds the exclusion constraint `no_place_twice`. */
export const placeClaims = pgTable(
  'place_claims',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    /** Null for a lap child, who counts toward the capacity only. */
    placeId: text(),
    fromStop: integer().notNull(),
    toStop: integer().notNull(),
    state: text({ enum: CLAIM_STATES }).notNull(),
    heldUntil: instant(),
    bookingId: uuid(),
    ticketId: uuid(),
    /** A keyed hash of the account and the document. */
    travellerKey: text(),
  },
  (table) => [
    index().on(table.tripId, table.bookingId),
    check('claim_has_a_leg', sql`from_stop < to_stop`),
    check('only_holds_lapse', sql`(state = 'held') = (held_until is not null)`),
  ],
);
