import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import type { Tx } from '../../infra/scope.ts';
import { bookingView, readBooking } from '../bookings/index.ts';
import { notify } from '../notifications/index.ts';
import { routeOf } from './booking-words.ts';
import { TEXTS } from './texts.ts';

/** Says nothing to someone who has seen it meanwhile, or whose late payment has bought the places after all. */
export async function announceHoldEnded(tx: Tx, { bookingId }: { bookingId: string }): Promise<void> {
  const record = await readBooking(tx, bookingId);
  const booking = bookingView(tx, record);
  const { userId } = record.booking;
  if (userId === null || booking.isEndRead || booking.tickets.length > 0 || booking.refunds.length > 0) return;
  const title = (language: Language): string => TEXTS[language].holdEnded[booking.exchange ? 'change' : 'purchase'];
  const body = (language: Language): string =>
    `${routeOf(booking, language)}, ${formats[language].dateTime(booking.trip.from.departAt)}: ${TEXTS[language].holdEnded[booking.endCause ?? 'lapsed']}`;
  await notify(tx, userId, {
    type: 'status',
    refId: bookingId,
    title: { en: title('en'), ru: title('ru') },
    body: { en: body('en'), ru: body('ru') },
    opens: { app: 'passenger', path: `/booking/${bookingId}/pay` },
  });
}
