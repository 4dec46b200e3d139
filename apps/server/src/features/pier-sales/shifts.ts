import { type closeShift, type Shift, windowRefusals } from '@river-ferry/contract/office/window';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import type { Kopecks } from '@river-ferry/domain/money';
import type { PierTender } from '@river-ferry/domain/pier-sales';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, inArray, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';
import type { Call } from '../../infra/feature.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { audit } from '../audit/index.ts';
import { type BookingRecord, trailOfBooking } from '../bookings/index.ts';
import { writeLedger } from '../payments/index.ts';
import { ledger } from '../payments/tables.ts';
import { type ShiftRow, shifts } from './tables.ts';

export type Seller = Pick<ShiftRow, 'userId' | 'carrierId' | 'kind'>;
const SHIFTS_PER_PAGE = 50;

export function openShiftOf({
  userId,
  carrierId,
  kind,
}: Omit<Seller, 'carrierId'> & { carrierId?: string }): SQL | undefined {
  const isOpen = and(eq(shifts.userId, userId), eq(shifts.kind, kind), isNull(shifts.closedAt));
  return and(isOpen, carrierId ? eq(shifts.carrierId, carrierId) : undefined);
}

/** A seller's commands take turns, so only a closing by someone else can race, and the row's lock settles that. */
async function lockOpenShift(tx: Tx, seller: Seller): Promise<string> {
  const [open] = await tx.db.select({ id: shifts.id }).from(shifts).where(openShiftOf(seller)).for('update');
  if (open) return open.id;
  const id = tx.random.uuid();
  await tx.db.insert(shifts).values({ ...seller, id, openedAt: tx.now });
  return id;
}

/** Money that changes hands at the pier, by the booking's tender: positive when taken, negative when paid out. */
export async function enterInShift(
  tx: Tx,
  seller: Seller,
  record: Pick<BookingRecord, 'booking' | 'trip'>,
  entry: { amount: Kopecks; refundId?: string },
): Promise<void> {
  const shiftId = await lockOpenShift(tx, seller);
  writeLedger(tx, trailOfBooking(record), { ...entry, tender: record.booking.tender, takenBy: seller.userId, shiftId });
}

function totalsOf(tender: PierTender): Record<keyof Shift['cash'], SQL<Kopecks>> {
  const sum = (sign: SQL, rows: SQL): SQL<Kopecks> =>
    sql`coalesce(sum(${sign}${ledger.amount}) filter (where ${ledger.tender} = ${tender} and ${rows}), 0)`.mapWith(
      Number,
    );
  return {
    taken: sum(sql``, sql`${ledger.amount} > 0`),
    paidOut: sum(sql`-`, sql`${ledger.amount} < 0`),
    net: sum(sql``, sql`true`),
  };
}

/** Newest first. */
export async function readShifts({ db }: Scope, where: SQL | undefined, limit = 1000): Promise<Shift[]> {
  const chosen = db.select({ id: shifts.id }).from(shifts).where(where).orderBy(desc(shifts.id)).limit(limit);
  const rows = await db
    .select({
      shift: shifts,
      sellerName: sql<string>`coalesce(${users.name}, ${users.phone}, '')`,
      sales: sql<number>`count(${ledger.id}) filter (where ${ledger.refundId} is null)::int`,
      cash: totalsOf('cash'),
      terminal: totalsOf('terminal'),
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.userId))
    .leftJoin(ledger, eq(ledger.shiftId, shifts.id))
    .where(inArray(shifts.id, chosen))
    .groupBy(shifts.id, users.id)
    .orderBy(desc(shifts.id));
  return rows.map(({ shift: { id, kind, openedAt, closedAt, countedCash }, ...totals }) => {
    const times = { openedAt: isoUtc(openedAt), closedAt: closedAt === null ? null : isoUtc(closedAt) };
    return { id, kind, countedCash, ...times, ...totals };
  });
}

export async function pageOfShifts(
  scope: Scope,
  carrierId: string,
  cursor: string | undefined,
): Promise<{ items: Shift[]; nextCursor: string | null }> {
  const isOwn = eq(shifts.carrierId, carrierId);
  const open = cursor ? [] : await readShifts(scope, and(isOwn, isNull(shifts.closedAt)));
  const isOlder = cursor ? lt(shifts.id, cursor) : undefined;
  const closed = await readShifts(scope, and(isOwn, isNotNull(shifts.closedAt), isOlder), SHIFTS_PER_PAGE + 1);
  const { items, nextCursor } = pageFrom(closed, SHIFTS_PER_PAGE);
  return { items: [...open, ...items], nextCursor };
}

/** Closes only at the cash that was shown: a crew's queued sale may have arrived since. */
export async function close(tx: Tx, { caller, params, body }: Call<typeof closeShift>): Promise<Shift> {
  const isOwn =
    caller.staff.role === 'operator' ? undefined : and(eq(shifts.userId, caller.userId), eq(shifts.kind, 'window'));
  const isIt = and(eq(shifts.id, params.id), eq(shifts.carrierId, caller.staff.carrierId), isOwn);
  const [locked] = await tx.db.select().from(shifts).where(isIt).for('update');
  const [shift] = await readShifts(tx, isIt);
  if (!locked || !shift) throw commonRefusals.not_found({ what: 'shift' });
  if (shift.closedAt !== null) throw windowRefusals.shift_closed();
  if (shift.cash.net !== body.cash) throw windowRefusals.shift_changed({ cash: shift.cash.net });

  const countedCash = body.countedCash ?? null;
  await tx.db.update(shifts).set({ closedAt: tx.now, closedBy: caller.userId, countedCash }).where(isIt);
  audit(tx, caller, 'shift.close', shift.id, { cash: shift.cash.net, terminal: shift.terminal.net, countedCash });
  tx.publish(topic('user', locked.userId), changed('stock'));
  return { ...shift, countedCash, closedAt: isoUtc(tx.now) };
}
