import type { Booking } from '@river-ferry/contract/bookings';
import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import { shownName } from '@river-ferry/domain/names';
import { pinName } from '@river-ferry/domain/pins';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { isoIn } from '../../infra/zones.ts';
import type { PaymentRow, RefundRow } from '../payments/tables.ts';
import type { OrderRow } from '../taxi/tables.ts';
import { fareOf, helpNotes, journeyOf, placeOf, routeOf, vesselFacts } from './booking-words.ts';
import type { Fact, Letter } from './letter.ts';
import { TEXTS } from './texts.ts';

/** `payment` is missing for free tickets. */
export function ticketReceipt(booking: Booking, payment: PaymentRow | undefined, language: Language): Letter {
  const [texts, format] = [TEXTS[language], formats[language]];
  const paidBy: Fact[] = payment ? [[texts.paidBy, texts.methods[payment.method]]] : [];
  return {
    language,
    subject: texts.receipt.subject(routeOf(booking, language), format.date(booking.trip.from.departAt, 'dayMonth')),
    heading: texts.receipt.heading,
    paragraphs: [texts.receipt.intro],
    journey: journeyOf(booking, language),
    tickets: booking.tickets
      .filter((ticket) => ticket.status !== 'refunded')
      .map((ticket) => ({
        fullName: ticket.fullName ?? texts.passenger,
        latinName: ticket.latinName,
        details: [fareOf(ticket, language), placeOf(ticket, language), format.money(ticket.fare)]
          .filter(Boolean)
          .join(' · '),
        code: formatTicketCode(ticket.code),
        qr: ticket.qr,
      })),
    facts: [...vesselFacts(booking, language), ...paidBy, [texts.total, format.money(booking.total)]],
    notes: [
      `${texts.returns}. ${describeReturnRule(booking.returnRule, language).join('. ')}.`,
      texts.localTimes,
      ...helpNotes(booking, language),
      ...(payment ? [texts.notFiscal] : []),
    ],
  };
}

export function rideReceipt(order: OrderRow, payment: PaymentRow, language: Language): Letter {
  const [texts, format] = [TEXTS[language], formats[language]];
  const amount = format.money(payment.amount);
  const orderedAt = isoIn(order.timeZone, order.createdAt);
  return {
    language,
    subject: texts.ride[order.sharedRideId ? 'sharedSubject' : 'subject'](amount),
    heading: texts.ride.heading,
    paragraphs: [order.status === 'cancelled' ? texts.ride.feeIntro : texts.ride.intro],
    facts: [
      [texts.ride.from, format.name(pinName(order.pickup))],
      [texts.ride.to, format.name(pinName(order.dropoff))],
      [
        texts.ride[order.sharedRideId ? 'started' : 'ordered'],
        `${format.dateTime(orderedAt)} (${format.zone(orderedAt)})`,
      ],
      [texts.paidBy, texts.methods[payment.method]],
      [texts.total, amount],
    ],
    notes: [texts.notFiscal],
  };
}

/** `booking` is missing for a taxi ride. */
export function refundReceipt(
  refund: RefundRow,
  payment: PaymentRow,
  booking: Booking | undefined,
  language: Language,
): Letter {
  const [texts, format] = [TEXTS[language], formats[language]];
  const amount = format.money(refund.amount);
  const ticket = booking?.tickets.find(({ id }) => id === refund.ticketId);
  const name = ticket && shownName(ticket);
  const passenger: Fact[] = name ? [[texts.passenger, name]] : [];
  return {
    language,
    subject: texts.refund.subject(amount),
    heading: texts.refund.heading(amount),
    paragraphs: [texts.refund.reasons[refund.reason], texts.refund.arrival],
    journey: booking && journeyOf(booking, language),
    facts: [
      ...passenger,
      [texts.refund.amount, amount],
      [texts.refund.paid, format.money(payment.amount)],
      [texts.paidBy, texts.methods[payment.method]],
    ],
    notes: [...(booking ? helpNotes(booking, language) : []), texts.notFiscal],
  };
}
