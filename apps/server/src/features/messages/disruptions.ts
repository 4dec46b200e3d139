import type { Booking } from '@river-ferry/contract/bookings';
import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import { shownName } from '@river-ferry/domain/names';
import { allowsFullReturn } from '@river-ferry/domain/returns';
import type { Disruption } from '../bookings/index.ts';
import { helpNotes, journeyOf, placeOf, routeOf, vesselFacts } from './booking-words.ts';
import type { Fact, Letter } from './letter.ts';
import { TEXTS } from './texts.ts';

/**
 * A message that waited out an outage may have been overtaken. Word of a new time or vessel must not follow word of a
 * cancellation, or its reader would come to the pier.
 */
export function isOvertaken({ status }: Booking, cause: Disruption): boolean {
  return status === 'refunded' && ['rescheduled', 'arrival_changed', 'vessel_changed', 'place_changed'].includes(cause);
}

/** One or two sentences with no names in them, fit for a lock screen or an SMS. */
export function disruptionSummary(booking: Booking, cause: Disruption, language: Language): string {
  const [texts, format] = [TEXTS[language].disruption, formats[language]];
  const { from, to, vesselName } = booking.trip;
  const route = routeOf(booking, language);
  if (cause === 'arrival_changed') return texts.arrives(route, format.dateTime(to.arriveAt));
  if (cause === 'rescheduled') {
    const say = from.delayMin > 0 ? texts.later : from.delayMin < 0 ? texts.earlier : texts.onTime;
    return say(route, format.dateTime(from.departAt));
  }
  const trip = `${route}, ${format.dateTime(from.departAt)}`;
  if (cause === 'left_ashore') return texts.leftAshore(trip);
  if (cause === 'ticket_voided') return texts.voided(trip);
  if (cause === 'place_changed') return texts.otherPlace(trip);
  return cause === 'vessel_changed' ? texts.otherVessel(trip, vesselName) : texts.cannotCarry(trip);
}

export function disruptionLetter(
  booking: Booking,
  cause: Disruption,
  language: Language,
  reason = booking.trip.notice,
): Letter {
  const texts = TEXTS[language].disruption;
  const { from } = booking.trip;
  const isAboutPlaces = cause === 'vessel_changed' || cause === 'place_changed';
  const places = booking.tickets
    .filter((ticket) => ticket.status !== 'refunded')
    .map((ticket): Fact => {
      const was = isAboutPlaces && ticket.previousPlaceId ? ` (${texts.was(ticket.previousPlaceId)})` : '';
      return [shownName(ticket) ?? TEXTS[language].passenger, `${placeOf(ticket, language) ?? ''}${was}`];
    });
  return {
    language,
    subject: `${texts.headings[cause]}: ${routeOf(booking, language)}`,
    heading: texts.headings[cause],
    paragraphs: [
      disruptionSummary(booking, cause, language),
      ...(reason && cause !== 'ticket_voided' ? [texts.reason(reason)] : []),
      ...(cause === 'rescheduled' && allowsFullReturn(from) ? [texts.fullReturn] : []),
      ...(isAboutPlaces ? [texts.codesStand] : []),
    ],
    journey: journeyOf(booking, language),
    facts: [...vesselFacts(booking, language), ...places],
    notes: [TEXTS[language].localTimes, ...helpNotes(booking, language)],
  };
}
