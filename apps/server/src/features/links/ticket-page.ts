import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import QRCode from 'qrcode';
import { type Html, html } from '../../infra/html.ts';
import { fareOf, journeyOf, placeOf, vesselFacts } from '../messages/index.ts';
import { banner, facts, journey, mapButton, type Page } from './page.ts';
import { TEXTS } from './texts.ts';

function newsOf({ trip: { status, stage, notice, from, to } }: Booking, language: Language): Html | null {
  const [texts, format] = [TEXTS[language], formats[language]];
  const dropped = [from, to].find((stop) => stop.dropped);
  const delayed = (delayMin: number): string =>
    (delayMin > 0 ? texts.delayed : texts.earlier)(format.duration(Math.abs(delayMin) * MINUTE));

  if (stage === 'arrived') return banner('good', texts.arrived);
  if (status === 'cancelled') return banner('bad', texts.cancelled, [notice]);
  if (dropped) return banner('bad', texts.dropped(format.name(dropped)), [notice]);
  if (stage === 'departed')
    return banner('info', texts.underWay, to.delayMin > 0 ? [delayed(to.delayMin), notice] : []);
  if (from.delayMin !== 0)
    return banner('warn', delayed(from.delayMin), [texts.newTime(format.time(from.departAt)), notice]);
  return stage === 'boarding' ? banner('good', texts.boarding) : null;
}

async function codeOf(ticket: Ticket, language: Language): Promise<Html> {
  const texts = TEXTS[language];
  if (ticket.status === 'refunded') {
    return html`<div class="empty"><h2>${texts.returned}</h2><p class="quiet">${texts.void}</p></div>`;
  }
  const picture = Buffer.from(await QRCode.toString(ticket.qr, { type: 'svg' })).toString('base64');
  return html`<div class="code">
    ${ticket.usedAt && html`<p class="badge">${texts.boarded(formats[language].time(ticket.usedAt))}</p>`}
    <img src="data:image/svg+xml;base64,${picture}" alt="${texts.qr}" width="288" height="288">
    <p>${formatTicketCode(ticket.code)}</p>
  </div>`;
}

/** It names neither the traveller nor the price: a link may be passed on. */
export async function ticketPage(booking: Booking, ticketId: string, language: Language): Promise<Page> {
  const texts = TEXTS[language];
  const ticket = booking.tickets.find(({ id }) => id === ticketId);
  if (!ticket) throw new Error(`Booking ${booking.id} has no ticket ${ticketId}`);
  const isVoid = ticket.status === 'refunded';
  const { from } = booking.trip;
  const body = html`<article class="card${isVoid ? ' void' : ''}">
      <div class="band"><h1>${fareOf(ticket, language)}</h1><p>${placeOf(ticket, language)}</p></div>
      ${await codeOf(ticket, language)}<hr>${journey(journeyOf(booking, language))}${facts(vesselFacts(booking, language))}
    </article>
    ${!isVoid && mapButton(texts.pierOnMap, from)}
    ${booking.trip.supportPhone && html`<a class="button" href="tel:${booking.trip.supportPhone}">${texts.call}</a>`}`;
  return { title: texts.ticket, news: newsOf(booking, language), body, refreshEvery: 20 * SECOND };
}
