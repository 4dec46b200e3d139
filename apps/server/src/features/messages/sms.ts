import { DAY } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { eq } from 'drizzle-orm';
import { enqueue, handleJob, jobKind } from '../../infra/jobs/queue.ts';
import { spendQuota } from '../../infra/quota.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { ProviderRefused } from '../../providers/providers.ts';
import { type UserRow, users } from '../accounts/tables.ts';
import { type BookingRecord, bookingView, type Disruption, readBooking } from '../bookings/index.ts';
import { disruptionSummary } from './disruptions.ts';

export const DEFAULT_SMS_PER_DAY = 20_000;
const WORTH_AN_SMS_FROM_MIN = 30;
const ATTEMPTS = 8;

/** The recipient is a position in `phonesOf`, which keeps phone numbers out of the jobs table. */
const disruptionSmsJob = jobKind<{ bookingId: string; cause: Disruption; recipient: number }>(
  'booking.disrupted.sms',
  'messages',
);

async function buyerOf({ db }: Scope, { booking }: BookingRecord): Promise<UserRow | undefined> {
  return booking.userId === null ? undefined : (await db.select().from(users).where(eq(users.id, booking.userId)))[0];
}

/** Travellers' numbers are typed by the buyer, so they too must be of a kind that we send to. */
function phonesOf({ settings }: Scope, record: BookingRecord, buyer: UserRow | undefined): string[] {
  const phones = new Set(
    [buyer?.phone, ...record.tickets.map((ticket) => ticket.phone)].flatMap((phone) => phone ?? []),
  );
  return [...phones].filter((phone) => settings.signIn.allowedPrefixes.some((prefix) => phone.startsWith(prefix)));
}

/** An SMS reaches a pier with no data signal. It goes out only for what would leave someone waiting there, or late. */
export async function textTravellers(
  tx: Tx,
  record: BookingRecord,
  cause: Disruption,
  shiftMin: number,
): Promise<void> {
  const { delayMin } = stopAt(record.trip.stops, record.booking.fromStop);
  const isBigShift = shiftMin < 0 || delayMin >= WORTH_AN_SMS_FROM_MIN;
  const isUrgent = cause === 'rescheduled' ? isBigShift : cause === 'trip_cancelled' || cause === 'stop_dropped';
  if (!isUrgent) return;
  for (const recipient of phonesOf(tx, record, await buyerOf(tx, record)).keys()) {
    enqueue(tx, disruptionSmsJob, { bookingId: record.booking.id, cause, recipient });
  }
}

export const disruptionTexter = handleJob(
  disruptionSmsJob,
  async (app, { bookingId, cause, recipient }, { id, attempts }) => {
    const sms = await app.read(async (scope) => {
      const record = await readBooking(scope, bookingId);
      const buyer = await buyerOf(scope, record);
      const phone = phonesOf(scope, record, buyer)[recipient];
      const cap = scope.settings.disruptionSmsPerDay ?? DEFAULT_SMS_PER_DAY;
      const isCapped = (await spendQuota(scope, 'disruption sms', cap, DAY)) !== null;
      if (isCapped) app.log.error({ cap }, 'The daily cap on SMS about disrupted trips is reached');
      if (!phone || isCapped) return null;
      return { id, phone, text: disruptionSummary(bookingView(scope, record), cause, buyer?.language ?? 'ru') };
    });
    if (!sms) return;
    await app.providers.sms.send(sms).catch((err: unknown) => {
      if (!(err instanceof ProviderRefused) && attempts < ATTEMPTS) throw err;
      // The ticket, the notification and the letter say the same.
      app.log.warn({ err, bookingId }, 'An SMS about a disrupted trip was not sent');
    });
  },
);
