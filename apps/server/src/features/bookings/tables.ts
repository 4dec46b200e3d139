import { SEXES } from '@river-ferry/contract/documents';
import { BOOKING_STATUSES, HOLD_END_CAUSES, TICKET_STATUSES } from '@river-ferry/domain/booking';
import { DOCUMENT_TYPES } from '@river-ferry/domain/documents';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import type { Kopecks } from '@river-ferry/domain/money';
import { TENDERS } from '@river-ferry/domain/payments';
import type { ReturnRule } from '@river-ferry/domain/returns';
import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import type { OwnPoints } from '@river-ferry/domain/shared-ride';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { wordsOf } from '../../infra/database/names.ts';
import { users } from '../accounts/tables.ts';
import { trips } from '../trips/tables.ts';

/** The tickets that a booking takes the place of, and what was promised for them. */
export interface Exchange {
  bookingId: string;
  tripId: string;
  ticketIds: string[];
  refundPct: number;
  /** The account's further bookings that some of the tickets are in, each with its own return rule. */
  others?: { bookingId: string; refundPct: number }[];
  refund: Kopecks;
}

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    /** Null for a sale at the pier. */
    userId: uuid().references(() => users.id),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    fromStop: integer().notNull(),
    toStop: integer().notNull(),
    /** A lapsed hold still reads `held` until it is swept: go through `bookingStatusAt`. */
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    total: integer().notNull(),
    heldUntil: instant().notNull(),
    /** As it stood at the sale. */
    returnRule: json().$type<ReturnRule>().notNull(),
    tender: text({ enum: TENDERS }).notNull(),
    /** The payment that stands; any other is refunded. */
    paymentId: uuid(),
    /** Set for a change of date. */
    exchange: json().$type<Exchange>(),
    /** Set for a part of a shared ride. The seat is taken for the whole of it all the same. */
    points: json().$type<OwnPoints>(),
    /** What the buyer must know, before paying, about the places that the service picked. */
    seatingNotes: json().$type<SeatingNote[]>().notNull().default([]),
    /** Both are set when a hold ends before its time. */
    endCause: text({ enum: HOLD_END_CAUSES }),
    endedAt: instant(),
    /** Whether its owner has seen that the hold ended unpaid. */
    isEndRead: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.tripId),
    index('unpaid_holds_of_user').on(table.userId, table.heldUntil).where(sql`status in ('held', 'expired', 'failed')`),
    index('live_holds_by_deadline').on(table.heldUntil).where(sql`status = 'held'`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

/** Written with the hold, as `reserved`, and shown to nobody until paid. It keeps its own copy of the traveller. */
export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    position: integer().notNull(),
    code: text().notNull().unique(),
    status: text({ enum: ['reserved', ...TICKET_STATUSES] }).notNull(),
    fareType: text({ enum: FARE_TYPES }).notNull(),
    /** With the supplement. */
    fare: integer().notNull(),
    supplement: integer().notNull(),
    /** Every refund asked for, confirmed or not. */
    refunded: integer().notNull().default(0),
    placeId: text(),
    previousPlaceId: text(),
    /** The booking that took its place in a change of date. */
    changedTo: uuid(),
    /** For a lap child, the adult's ticket. */
    lapOf: uuid(),
    fullName: text(),
    birthDate: date(),
    documentType: text({ enum: DOCUMENT_TYPES }),
    sealedNumber: text(),
    sex: text({ enum: SEXES }),
    citizenship: text(),
    phone: text(),
    travellerKey: text(),
    /** The buyer has used their one correction of the name or document. */
    wasCorrected: boolean().notNull().default(false),
    usedAt: instant(),
    /** Raise it with every change: a booking's version is the sum of its parts'. */
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.phone).where(sql`phone is not null`),
    index('tickets_by_name').using('gin', wordsOf(sql`full_name`)),
    check('refunds_within_fare', sql`refunded between 0 and fare`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
