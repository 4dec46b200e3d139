import type { Booking } from '@river-ferry/contract/bookings';
import { formats } from '@river-ferry/domain/format';
import type { Feature, JobHandler } from '../../infra/feature.ts';
import { enqueue, handleJob, handleJobOnce, type JobKind, jobKind } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import type { Attachment } from '../../providers/mail/mailer.ts';
import { raiseAttention } from '../attention/index.ts';
import {
  type BookingDisruption,
  bookingDisruptedJob,
  bookingPaidJob,
  bookingView,
  holdEndedJob,
  readBooking,
} from '../bookings/index.ts';
import { notify } from '../notifications/index.ts';
import { paymentTurnedBackJob, refundConfirmedJob, type TurnedBack } from '../payments/index.ts';
import { orderPaidJob } from '../taxi/index.ts';
import { ticketsAmendedJob } from '../travellers/index.ts';
import { amendmentMailJob, announceAmendment, draftAmendment } from './amendments.ts';
import { type Draft, draftDisruption, draftRefundReceipt, draftRideReceipt, draftTicketReceipt } from './compose.ts';
import { disruptionSummary, isOvertaken } from './disruptions.ts';
import { announceHoldEnded } from './hold-ended.ts';
import { type Letter, renderLetter } from './letter.ts';
import { disruptionTexter, textTravellers } from './sms.ts';
import { TEXTS } from './texts.ts';

export { fareOf, journeyOf, placeOf, vesselFacts } from './booking-words.ts';
export { type Letter, renderLetter } from './letter.ts';

/** With the back-off between them, about nine hours of trying. */
const MAIL_ATTEMPTS = 20;

const disruptionMailJob = jobKind<Omit<BookingDisruption, 'shiftMin'>>('booking.disrupted.mail', 'mail');

// Loaded on first use: the PDF library is large, and the server starts without it.
const attachments = (): Promise<typeof import('./attachments.ts')> => import('./attachments.ts');

async function attachTickets(letter: Letter, booking: Booking): Promise<Attachment[]> {
  return (await attachments()).ticketAttachments(letter, booking);
}

function mailJob<Payload>(
  kind: JobKind<Payload>,
  draft: (scope: Scope, payload: Payload) => Promise<Draft>,
  attach?: (letter: Letter, booking: Booking) => Promise<Attachment[]>,
): JobHandler {
  return handleJob(
    kind,
    async (app, payload, { id }) => {
      const { to, letter, booking } = await app.read((scope) => draft(scope, payload));
      if (to === null) return;
      const files = booking && (await attach?.(letter, booking));
      await app.providers.mail.send({ id, to, ...renderLetter({ ...letter, attachments: files }) });
    },
    {
      after: MAIL_ATTEMPTS,
      async tell(tx, payload, job) {
        const { carrierId, tripId, subjectId } = (await draft(tx, payload)).about;
        const facts = { letter: kind.name, about: subjectId };
        await raiseAttention(tx, { kind: 'mail_gave_up', subjectId: job.id, carrierId, tripId, facts });
      },
    },
  );
}

async function announceDisruption(tx: Tx, { bookingId, cause, shiftMin, reason }: BookingDisruption): Promise<void> {
  const record = await readBooking(tx, bookingId);
  const booking = bookingView(tx, record);
  const { userId } = record.booking;
  if (userId === null || isOvertaken(booking, cause)) return;
  await textTravellers(tx, record, cause, shiftMin);
  await notify(tx, userId, {
    type: 'status',
    refId: bookingId,
    title: { en: TEXTS.en.disruption.headings[cause], ru: TEXTS.ru.disruption.headings[cause] },
    body: { en: disruptionSummary(booking, cause, 'en'), ru: disruptionSummary(booking, cause, 'ru') },
    opens: { app: 'passenger', path: `/booking/${bookingId}` },
  });
  enqueue(tx, disruptionMailJob, { bookingId, cause, reason });
}

function announceTurnedBack(tx: Tx, { userId, purpose, subjectId, amount, reason }: TurnedBack): Promise<void> {
  const { en, ru } = TEXTS;
  return notify(tx, userId, {
    type: 'status',
    refId: subjectId,
    title: { en: en.refund.begun(formats.en.money(amount)), ru: ru.refund.begun(formats.ru.money(amount)) },
    body: { en: en.refund.reasons[reason], ru: ru.refund.reasons[reason] },
    opens: { app: 'passenger', path: `/${purpose}/${subjectId}` },
  });
}

export const messagesFeature: Feature = {
  jobs: [
    mailJob(bookingPaidJob, draftTicketReceipt, attachTickets),
    handleJobOnce(ticketsAmendedJob, announceAmendment),
    mailJob(amendmentMailJob, draftAmendment, attachTickets),
    mailJob(orderPaidJob, draftRideReceipt),
    mailJob(refundConfirmedJob, draftRefundReceipt),
    handleJobOnce(paymentTurnedBackJob, announceTurnedBack),
    handleJobOnce(bookingDisruptedJob, announceDisruption),
    handleJobOnce(holdEndedJob, announceHoldEnded),
    disruptionTexter,
    mailJob(disruptionMailJob, draftDisruption, async (letter, booking) =>
      booking.status === 'refunded' ? [] : [(await attachments()).calendarEntry(booking, letter)],
    ),
  ],
};
