import { HOUR } from '@river-ferry/domain/time';
import { and, eq, exists, gte, inArray, isNotNull, isNull, like, lt, not, or, type SQL, sql } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { answers } from '../../infra/tables.ts';
import { attentionItems } from '../attention/tables.ts';
import { auditLog } from '../audit/tables.ts';
import { scans } from '../boarding/tables.ts';
import { personNamed } from '../bookings/index.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { payments } from '../payments/tables.ts';
import { orders } from '../taxi/tables.ts';
import { placeClaims, trips } from '../trips/tables.ts';

const BOOKINGS_AT_ONCE = 500;
/** A payment that began in the hold's last moment is on record long before this has passed. */
const AFTER_HOLD = HOUR;

export async function forgetTravellers(tx: Tx, ofBookings: SQL): Promise<void> {
  const { db } = tx;
  const ids = db.select({ id: bookings.id }).from(bookings).where(ofBookings);
  const tripIds = db.select({ id: bookings.tripId }).from(bookings).where(ofBookings);
  await db
    .update(tickets)
    .set({ ...personNamed(null), phone: null, version: sql`${tickets.version} + 1` })
    .where(inArray(tickets.bookingId, ids));
  await db
    .update(placeClaims)
    .set({ travellerKey: null })
    .where(
      and(
        inArray(placeClaims.tripId, tripIds),
        inArray(placeClaims.bookingId, ids),
        isNotNull(placeClaims.travellerKey),
      ),
    );
}

/** The answers stay, since a repeated request must still find that it was carried out. */
async function blankStoredNames({ db }: Tx, bookingIds: string[]): Promise<void> {
  const owners = db.select({ id: bookings.userId }).from(bookings).where(inArray(bookings.id, bookingIds));
  const blank = (text: SQL, field: string, value: string): SQL =>
    sql`regexp_replace(${text}, ${String.raw`"${field}":\s*"([^"\\]|\\.)*"`}, ${`"${field}":${value}`}, 'g')`;
  const nameless = blank(blank(sql`${answers.outcome}::text`, 'fullName', 'null'), 'latinName', '""');
  await db
    .update(answers)
    .set({ outcome: sql`${nameless}::json` })
    .where(and(inArray(answers.userId, owners), inArray(sql`${answers.outcome} -> 'result' ->> 'id'`, bookingIds)));
}

/** Money may still come for a payment that is pending, or that was handed to staff, and buys places until the trip ends. */
function isDeadHold({ db, now }: Scope): SQL | undefined {
  const isWithStaff = exists(
    db
      .select({ id: attentionItems.id })
      .from(attentionItems)
      .where(and(eq(attentionItems.subjectId, payments.id), isNull(attentionItems.settledAt))),
  );
  const open = db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.subjectId, bookings.id), or(eq(payments.status, 'pending'), isWithStaff)));
  const mayRevive = sql`(${and(not(eq(bookings.status, 'failed')), gte(trips.arriveAt, now), exists(open))})`;
  const isUnpaid = and(inArray(bookings.status, ['held', 'expired', 'failed']), eq(tickets.status, 'reserved'));
  return and(isUnpaid, lt(bookings.heldUntil, now - AFTER_HOLD), not(mayRevive));
}

function isPastRetention({ now, settings }: Scope): SQL {
  return lt(trips.arriveAt, now - settings.travellerRetention);
}

/** Gives whether there may be more. */
async function forgetSome(tx: Tx, isDue: SQL | undefined): Promise<boolean> {
  const isNamed = or(isNotNull(tickets.fullName), isNotNull(tickets.sealedNumber), isNotNull(tickets.phone));
  const due = await tx.db
    .selectDistinct({ id: bookings.id })
    .from(tickets)
    .innerJoin(bookings, eq(bookings.id, tickets.bookingId))
    .innerJoin(trips, eq(trips.id, bookings.tripId))
    .where(and(isNamed, isDue))
    .limit(BOOKINGS_AT_ONCE);
  const ids = due.map(({ id }) => id);
  if (ids.length === 0) return false;
  await forgetTravellers(tx, inArray(bookings.id, ids));
  await blankStoredNames(tx, ids);
  return ids.length === BOOKINGS_AT_ONCE;
}

/** What staff typed about a booking, or a phone sent whole, may name a traveller. */
async function forgetOldWords({ db, now, settings }: Scope): Promise<void> {
  const before = now - settings.travellerRetention;
  const { createdAt, sealed, note } = attentionItems;
  await db
    .update(attentionItems)
    .set({ sealed: null, note: null })
    .where(and(lt(createdAt, before), or(isNotNull(sealed), isNotNull(note))));
  await db
    .update(scans)
    .set({ reason: null })
    .where(and(lt(scans.receivedAt, before), isNotNull(scans.reason)));
  const isAboutPeople = or(
    ...['booking', 'sale', 'attention', 'account'].map((thing) => like(auditLog.action, `${thing}.%`)),
  );
  await db
    .update(auditLog)
    .set({ facts: sql`${auditLog.facts} - 'reason' - 'note'` })
    .where(and(lt(auditLog.at, before), isAboutPeople, sql`${auditLog.facts} ?| array['reason', 'note']`));
}

/** Where a boat was at each step of a ride is also where its passenger was. */
async function forgetOldPositions({ db, now, settings }: Scope): Promise<void> {
  const isDue = and(lt(orders.createdAt, now - settings.travellerRetention), sql`${orders.positions} <> '{}'`);
  await db.update(orders).set({ positions: {} }).where(isDue);
}

export async function applyRetention(app: App): Promise<void> {
  // Apart, so that each can start from an index instead of from every ticket.
  for (const isDue of [isDeadHold, isPastRetention]) while (await app.transaction((tx) => forgetSome(tx, isDue(tx))));
  await app.read(forgetOldWords);
  await app.read(forgetOldPositions);
}
