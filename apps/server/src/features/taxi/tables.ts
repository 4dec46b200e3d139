import type { Pin } from '@river-ferry/contract/taxi';
import type { Point } from '@river-ferry/domain/geo';
import {
  AFTER_CANCEL_STATES,
  CANCEL_CAUSES,
  DISPUTE_STATUSES,
  OFFER_STATUSES,
  ORDER_STATUSES,
  type RideMoment,
  SETTLEMENTS,
} from '@river-ferry/domain/taxi';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { captains } from '../captains/tables.ts';

// Spelled out, since PostgreSQL can't match a parameter to a partial index when it plans once.
export const isSearching = sql`status = 'searching'`;
export const isRiding = sql`status in ('accepted', 'arriving', 'on_board')`;
export const isOrderActive = sql`status in ('searching', 'accepted', 'arriving', 'on_board')`;
export const isUnsettled = sql`settlement is null and (status = 'finished' or fee > 0)`;
export const isSent = sql`status = 'sent'`;

export const orders = pgTable(
  'taxi_orders',
  {
    id: uuid().primaryKey(),
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    pickup: jsonb().$type<Pin>().notNull(),
    dropoff: jsonb().$type<Pin>().notNull(),
    pax: integer().notNull(),
    timeZone: text().notNull(),
    /** Never `offered`, and still `searching` when lapsed but not swept: go through `statusOf`. */
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** These six are copied from the accepted offer. */
    acceptedOfferId: uuid(),
    captainId: uuid().references(() => captains.id),
    price: integer(),
    etaMin: integer(),
    cancelFee: integer().notNull().default(0),
    commissionPct: integer().notNull().default(0),
    /** What the cancellation cost. */
    fee: integer().notNull().default(0),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    settlement: text({ enum: SETTLEMENTS }),
    settledAt: instant(),
    afterCancel: text({ enum: AFTER_CANCEL_STATES }),
    /** Set where this is no taxi ride, but one party's bill for a shared ride that was refunded and then recorded as made. */
    sharedRideId: uuid(),
    /** The payment that stands; any other is refunded. */
    paymentId: uuid(),
    disputeStatus: text({ enum: DISPUTE_STATUSES }),
    disputeReason: text(),
    disputeAnswer: text(),
    disputedAt: instant(),
    rating: integer(),
    passengerMessages: integer().notNull().default(0),
    captainMessages: integer().notNull().default(0),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    acceptedAt: instant(),
    /** These three say when it happened, by the phone that it happened on. */
    arrivedAt: instant(),
    startedAt: instant(),
    endedAt: instant(),
    /** These three say when the server knew of it. Fees and deadlines go by them. */
    waitingSince: instant(),
    startReceivedAt: instant(),
    endReceivedAt: instant(),
    /** Shown only to whoever judges a dispute. */
    positions: jsonb().$type<Partial<Record<RideMoment, Point>>>().notNull().default({}),
  },
  (table) => [
    uniqueIndex('one_order_per_passenger').on(table.passengerId).where(isOrderActive),
    uniqueIndex('one_ride_per_captain').on(table.captainId).where(isRiding),
    uniqueIndex('one_open_dispute_each').on(table.passengerId).where(sql`dispute_status = 'open'`),
    index('unsettled_orders').on(table.passengerId).where(isUnsettled),
    index('open_orders').on(table.expiresAt).where(isSearching),
    index().on(table.passengerId, table.createdAt, table.id),
    index().on(table.captainId, table.createdAt, table.id),
    check('fee_was_shown', sql`fee in (0, cancel_fee)`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** Only its status ever changes, and only once, from `sent`. */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    captainId: uuid()
      .notNull()
      .references(() => captains.id),
    /** Its place among the order's offers, from 1. */
    number: integer().notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    price: integer().notNull(),
    etaMin: integer().notNull(),
    cancelFee: integer().notNull(),
    commissionPct: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.number),
    uniqueIndex('one_live_offer_each').on(table.captainId, table.orderId).where(isSent),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
