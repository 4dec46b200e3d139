import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { bookings } from '../bookings/tables.ts';
import { orders } from '../taxi/tables.ts';

/** Between a passenger and a captain, about a taxi order or a booking on a shared ride. */
export const messages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    orderId: uuid().references(() => orders.id),
    bookingId: uuid().references(() => bookings.id),
    number: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    clientId: uuid().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.number),
    uniqueIndex().on(table.bookingId, table.number),
    index().on(table.senderId),
    check('message_has_one_subject', sql`(order_id is null) <> (booking_id is null)`),
  ],
);
