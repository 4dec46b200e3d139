import { commonRefusals } from '@river-ferry/contract/refusal';
import type { Language } from '@river-ferry/domain/language';
import { hasLinkLapsed, type LinkKind } from '@river-ferry/domain/links';
import { isUnderWay } from '@river-ferry/domain/taxi';
import { markHeardAt, stopAt } from '@river-ferry/domain/trip';
import type { Scope } from '../../infra/scope.ts';
import { bookingView, readTicket } from '../bookings/index.ts';
import { readBoatPosition, readOrder, showOrder } from '../taxi/index.ts';
import type { Page } from './page.ts';
import { ridePage } from './ride-page.ts';
import { ticketPage } from './ticket-page.ts';

/** What a link leads to, as it stands now. */
export interface Subject {
  /** Whether a link may be made. One that exists goes on showing a return or a cancellation. */
  isShareable: boolean;
  hasLapsed: boolean;
  draw(language: Language): Promise<Page>;
}

async function ownTicket(scope: Scope, userId: string, id: string): Promise<Subject> {
  const record = await readTicket(scope, id, ({ booking }) => booking.userId === userId);
  const booking = bookingView(scope, record);
  const endedAt = markHeardAt(stopAt(record.trip.stops, record.booking.toStop), 'arrivedAt');
  const hasLapsed = hasLinkLapsed({ endedAt, expectedAt: Date.parse(booking.trip.to.arriveAt) }, scope.now);
  return {
    isShareable: record.ticket.status !== 'refunded' && !hasLapsed,
    hasLapsed,
    draw: (language) => ticketPage(booking, id, language),
  };
}

async function ownRide(scope: Scope, userId: string, id: string): Promise<Subject> {
  const record = await readOrder(scope, id);
  const { order } = record;
  if (order.passengerId !== userId) throw commonRefusals.not_found({ what: 'order' });
  return {
    isShareable: isUnderWay(order.status),
    hasLapsed: hasLinkLapsed(order, scope.now),
    draw: async (language) =>
      ridePage(await showOrder(scope, userId, record), await readBoatPosition(scope, order), scope.now, language),
  };
}

const READERS: Record<LinkKind, typeof ownTicket> = { ticket: ownTicket, order: ownRide };

/** Someone else's is not found. */
export function readSubject(
  scope: Scope,
  link: { kind: LinkKind; userId: string; subjectId: string },
): Promise<Subject> {
  return READERS[link.kind](scope, link.userId, link.subjectId);
}
