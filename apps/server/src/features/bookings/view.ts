import type { Booking, BookingLine, Ticket } from '@river-ferry/contract/bookings';
import { bookingStatusAt } from '@river-ferry/domain/booking';
import { cabinOf } from '@river-ferry/domain/layout';
import { sumOf } from '@river-ferry/domain/money';
import { writeTicketQr } from '@river-ferry/domain/ticket-qr';
import { isoUtc, wallClock } from '@river-ferry/domain/time';
import { latinNameOf } from '../../infra/latin.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { paymentView, refundView } from '../payments/index.ts';
import { ageGroupOn } from './escorts.ts';
import { chatEndOf, journeyView, stageOf } from './journey.ts';
import { type BookingRecord, legOf } from './record.ts';
import type { TicketRow } from './tables.ts';

/** It names each field because replies are stored, and a stored reply must hold no document number. */
export function bookingView({ now, keyring }: Pick<Scope, 'now' | 'keyring'>, record: BookingRecord): Booking {
  const { booking, trip, carrier, tickets, payments, refunds } = record;
  const leg = legOf(booking);
  const { from, to } = journeyView(trip, booking);
  const chatEnd = chatEndOf(trip, booking);
  const isVoyage = trip.kind === 'voyage';
  const signer = keyring.signer();

  function lineOf({ fullName, fareType, placeId, fare, supplement, lapOf }: TicketRow): BookingLine {
    const name = { fullName, latinName: latinNameOf(fullName) };
    return { ...name, fareType, placeId: isVoyage ? placeId : null, fare, supplement, isLapChild: lapOf !== null };
  }

  function issued(ticket: TicketRow): Ticket[] {
    const { id, code, status, usedAt, lapOf, previousPlaceId, changedTo } = ticket;
    if (status === 'reserved') return [];
    // A standing ticket shows what it is still worth, which is what a phone works out its return from.
    const rebate = status === 'refunded' ? 0 : ticket.refunded;
    const line = { ...lineOf(ticket), fare: ticket.fare - rebate, supplement: Math.max(0, ticket.supplement - rebate) };
    const claim = { ...leg, keyId: signer.id, code, tripId: trip.id, placeId: line.placeId, fareType: line.fareType };
    const qr = writeTicketQr(claim, signer.sign);
    const used = usedAt === null ? null : isoIn(from.timeZone, usedAt);
    return [
      {
        ...line,
        id,
        code,
        qr,
        ageGroup: ageGroupOn(ticket, wallClock(from.departAt).date, carrier),
        wasCorrected: ticket.wasCorrected,
        status,
        usedAt: used,
        cabinId: cabinOf(line.placeId),
        lapOf,
        previousPlaceId,
        changedTo,
      },
    ];
  }

  const lines = tickets.map(lineOf);
  return {
    id: booking.id,
    kind: trip.kind,
    voyageId: isVoyage ? trip.id : null,
    sharedRideId: isVoyage ? null : trip.id,
    status: bookingStatusAt(booking, now),
    total: booking.total,
    heldUntil: isoUtc(booking.heldUntil),
    endCause: booking.endCause,
    isEndRead: booking.isEndRead,
    seatingNotes: booking.seatingNotes,
    placeIds: lines.flatMap((line) => line.placeId ?? []),
    trip: {
      id: trip.id,
      status: trip.status,
      stage: stageOf(record),
      vesselName: trip.vesselName,
      carrierName: carrier?.name ?? null,
      supportPhone: carrier?.supportPhone ?? null,
      notice: trip.notice,
      from,
      to,
    },
    chatUntil: chatEnd === null ? null : isoUtc(chatEnd),
    returnRule: booking.returnRule,
    exchange: booking.exchange,
    lines,
    tickets: tickets.flatMap(issued),
    payments: payments.map(paymentView),
    refunds: refunds.map(refundView),
    createdAt: isoUtc(booking.createdAt),
    version: sumOf([booking, trip, ...tickets, ...payments], (part) => part.version),
  };
}
