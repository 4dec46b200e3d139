import { accountRefusals } from '@river-ferry/contract/accounts';
import { recoveryRefusals } from '@river-ferry/contract/recovery';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { enqueue } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { endLink, isServedPhone, mayHaveLostNumber, noteOwnerProved, updateUser } from '../accounts/index.ts';
import { challenges, lastNumberOf, type UserRow, users } from '../accounts/tables.ts';
import { bookings, tickets } from '../bookings/tables.ts';
import { notify } from '../notifications/index.ts';
import { numberChangedJob, numberLostJob } from './letters.ts';
import { TEXTS } from './texts.ts';

export async function lockAccount(tx: Tx, userId: string): Promise<UserRow> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user || lastNumberOf(user) === null) throw commonRefusals.not_found({ what: 'account' });
  return user;
}

/** A buyer often gives their own number for a traveller, and texts about the trip go to that too. */
async function redirectTexts(tx: Tx, { id, phone: old }: UserRow, phone: string | null): Promise<void> {
  if (old === null) return;
  const own = tx.db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, id));
  await tx.db
    .update(tickets)
    .set({ phone, version: sql`${tickets.version} + 1` })
    .where(and(eq(tickets.phone, old), inArray(tickets.bookingId, own)));
}

/** The account keeps its tickets, roles and devices. */
export async function takeNumberFrom(tx: Tx, user: UserRow): Promise<void> {
  await updateUser(tx, user.id, { phone: null, lostPhone: user.phone });
  await tx.db.delete(challenges).where(eq(challenges.userId, user.id));
  await redirectTexts(tx, user, null);
  const [en, ru] = [TEXTS.en.numberLost, TEXTS.ru.numberLost];
  await notify(tx, user.id, {
    type: 'status',
    refId: user.id,
    title: { en: en.heading, ru: ru.heading },
    body: { en: en.notice, ru: ru.notice },
    opens: { app: user.role, path: '/profile/number' },
  });
  enqueue(tx, numberLostJob, { userId: user.id });
}

/** For a number that is known to be the owner's. A dormant account that holds it loses it, as to a fresh one. */
export async function moveToNumber(tx: Tx, user: UserRow, phone: string): Promise<void> {
  if (user.expiresAt !== null) throw commonRefusals.forbidden();
  if (!isServedPhone(tx.settings, phone)) throw accountRefusals.country_not_served();
  const [holder] = await tx.db.select().from(users).where(eq(users.phone, phone)).for('no key update');
  if (holder && holder.id !== user.id) {
    if (!mayHaveLostNumber(tx, holder)) throw recoveryRefusals.number_in_use();
    await takeNumberFrom(tx, holder);
  }
  await updateUser(tx, user.id, { phone, lostPhone: null });
  await redirectTexts(tx, user, phone);
  await noteOwnerProved(tx, user.id);
  await endLink(tx, user.id, 'number');
  enqueue(tx, numberChangedJob, { userId: user.id });
}
