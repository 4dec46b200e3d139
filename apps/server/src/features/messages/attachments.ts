import type { Booking } from '@river-ferry/contract/bookings';
import { formats } from '@river-ferry/domain/format';
import { createEvent } from 'ics';
import QRCode from 'qrcode';
import type { Attachment } from '../../providers/mail/mailer.ts';
import { routeOf } from './booking-words.ts';
import { type Letter, qrContentId } from './letter.ts';
import { ticketPdf } from './ticket-pdf.ts';

/** The QR pictures that a receipt shows, its printable tickets and a calendar entry. */
export async function ticketAttachments(letter: Letter, booking: Booking): Promise<Attachment[]> {
  const qrImages = await Promise.all((letter.tickets ?? []).map(({ qr }) => QRCode.toBuffer(qr, { scale: 5 })));
  if (qrImages.length === 0) return [];
  const pdf = await ticketPdf(letter, qrImages, new Date(booking.createdAt));
  return [
    ...qrImages.map((content, index) => ({
      fileName: `qr-${index + 1}.png`,
      contentType: 'image/png',
      content,
      contentId: qrContentId(index),
    })),
    { fileName: 'tickets.pdf', contentType: 'application/pdf', content: pdf },
    calendarEntry(booking, letter),
  ];
}

/** Its id is the booking's, so the entry sent after a delay replaces the first one. */
export function calendarEntry(booking: Booking, { language }: Letter): Attachment {
  const { from, to, vesselName } = booking.trip;
  const { error, value } = createEvent({
    uid: `${booking.id}@river-ferry`,
    sequence: booking.version,
    productId: 'river-ferry',
    title: routeOf(booking, language),
    description: vesselName,
    location: formats[language].name(from),
    geo: { lat: from.lat, lon: from.lon },
    start: Date.parse(from.departAt),
    end: Date.parse(to.arriveAt),
  });
  if (!value) throw error;
  return { fileName: 'trip.ics', contentType: 'text/calendar; charset=utf-8', content: Buffer.from(value) };
}
