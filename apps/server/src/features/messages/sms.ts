import { DAY } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import { eq } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import { enqueue, handleJob, jobKind } from '../../infra/jobs/queue.ts';
import { spendQuota } from '../../infra/quota.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { ProviderRefused } from '../../providers/providers.ts';
import { isServedPhone } from '../accounts/index.ts';
import { type UserRow, users } from '../accounts/tables.ts';
import { raiseAttention } from '../attention/index.ts';
import { type BookingRecord, bookingView, type Disruption, readBooking } from '../bookings/index.ts';
import { disruptionSummary, isOvertaken } from './disruptions.ts';

const WORTH_AN_SMS_FROM_MIN = 30;
/** With a job's back-off, half a minute of failures. */
const FAILURES_BEFORE_STAFF = 5;

/** The recipient is a position in `phonesOf`, which keeps phone numbers out of the jobs table. */
const disruptionSmsJob = jobKind<{ bookingId: string; cause: Disruption; recipient: number }>(
  'booking.disrupted.sms',
  'sms',
);

async function buyerOf({ db }: Scope, { booking }: BookingRecord): Promise<UserRow | undefined> {
  return booking.userId === null ? undefined : (await db.select().from(users).where(eq(users.id, booking.userId)))[0];
}

/** Travellers' numbers are typed by the buyer, so they too must be of a kind that we send to. */
function phonesOf({ settings }: Scope, record: BookingRecord, buyer: UserRow | undefined): string[] {
  const phones = new Set(
    [buyer?.phone, ...record.tickets.map((ticket) => ticket.phone)].flatMap((phone) => phone ?? []),
  );
  return [...phones].filter((phone) => isServedPhone(settings, phone));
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
  const isUrgent =
    cause === 'rescheduled' ? isBigShift : ['trip_cancelled', 'stop_dropped', 'left_ashore'].includes(cause);
  if (!isUrgent) return;
  for (const recipient of phonesOf(tx, record, await buyerOf(tx, record)).keys()) {
    enqueue(tx, disruptionSmsJob, { bookingId: record.booking.id, cause, recipient });
  }
}

async function isUnderDailyCap(app: App): Promise<boolean> {
  const cap = app.settings.disruptionSmsPerDay;
  const until = await app.read((scope) => spendQuota(scope, 'disruption sms', cap, DAY));
  if (until !== null) app.log.error({ cap }, 'The daily cap on SMS about disrupted trips is reached');
  return until === null;
}

/** One item for the trip, however many of its passengers an outage leaves untold. */
function tellOperator(app: App, { id, carrierId }: BookingRecord['trip']): Promise<void> {
  return app.transaction((tx) => raiseAttention(tx, { kind: 'sms_not_sent', subjectId: id, carrierId, tripId: id }));
}

export const disruptionTexter = handleJob(
  disruptionSmsJob,
  async (app, { bookingId, cause, recipient }, { id, attempts }) => {
    const { booking, trip, phone, language } = await app.read(async (scope) => {
      const record = await readBooking(scope, bookingId);
      const buyer = await buyerOf(scope, record);
      const phone = phonesOf(scope, record, buyer)[recipient];
      return { booking: bookingView(scope, record), trip: record.trip, phone, language: buyer?.language ?? 'ru' };
    });
    if (!phone || isOvertaken(booking, cause)) return;
    // Counted once, or an outage's retries would use up the day's cap with nothing sent.
    if (attempts === 1 && !(await isUnderDailyCap(app))) {
      return app.settings.disruptionSmsPerDay > 0 ? tellOperator(app, trip) : undefined;
    }
    await app.providers.sms
      .send({ id, phone, text: disruptionSummary(booking, cause, language) })
      .catch(async (err: unknown) => {
        const isStillOfUse = app.clock.now() < Date.parse(booking.trip.to.arriveAt);
        if (isStillOfUse && (err instanceof ProviderRefused || attempts === FAILURES_BEFORE_STAFF))
          await tellOperator(app, trip);
        if (isStillOfUse && !(err instanceof ProviderRefused)) throw err;
        app.log.warn({ err, bookingId }, 'An SMS about a disrupted trip was not sent');
      });
  },
);
