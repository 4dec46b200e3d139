import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { bookingView, readBooking } from '../bookings/index.ts';
import { notify } from '../notifications/index.ts';
import type { TicketsAmended } from '../travellers/index.ts';
import { routeOf } from './booking-words.ts';
import { type Draft, draftTicketReceipt } from './compose.ts';
import { TEXTS } from './texts.ts';

export const amendmentMailJob = jobKind<TicketsAmended>('booking.amended.mail', 'mail');

export async function announceAmendment(tx: Tx, news: TicketsAmended): Promise<void> {
  const { bookingId, amendment, byStaff } = news;
  const record = await readBooking(tx, bookingId);
  if (record.booking.userId === null) return;
  enqueue(tx, amendmentMailJob, news);
  if (!byStaff) return;
  const booking = bookingView(tx, record);
  const body = (language: Language): string =>
    `${routeOf(booking, language)}, ${formats[language].dateTime(booking.trip.from.departAt)}. ${TEXTS[language].amended.byStaff}`;
  await notify(tx, record.booking.userId, {
    type: 'status',
    refId: bookingId,
    title: { en: TEXTS.en.amended[amendment], ru: TEXTS.ru.amended[amendment] },
    body: { en: body('en'), ru: body('ru') },
    opens: { app: 'passenger', path: `/booking/${bookingId}` },
  });
}

/** The tickets again, since a printed one shows the old name or lacks the child. */
export async function draftAmendment(scope: Scope, { bookingId, amendment, byStaff }: TicketsAmended): Promise<Draft> {
  const draft = await draftTicketReceipt(scope, { bookingId });
  const { booking, letter } = draft;
  if (!booking || booking.status === 'refunded') return { ...draft, to: null };
  const texts = TEXTS[letter.language].amended;
  const heading = texts[amendment];
  const paragraphs = [...(byStaff ? [texts.byStaff] : []), texts.intro];
  const subject = `${heading}: ${routeOf(booking, letter.language)}`;
  return { ...draft, letter: { ...letter, subject, heading, paragraphs } };
}
