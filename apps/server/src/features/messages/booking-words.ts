import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import type { TripStop } from '@river-ferry/contract/trips';
import { formats } from '@river-ferry/domain/format';
import type { Language } from '@river-ferry/domain/language';
import { formatPhone } from '@river-ferry/domain/phone';
import type { Fact, JourneyEnd } from './letter.ts';
import { TEXTS } from './texts.ts';

export function routeOf({ trip }: Booking, language: Language): string {
  const { name } = formats[language];
  return `${name(trip.from)} — ${name(trip.to)}`;
}

export function journeyOf({ trip }: Booking, language: Language): JourneyEnd[] {
  const format = formats[language];
  const end = (label: string, stop: TripStop, at: string): JourneyEnd => ({
    label: stop.isEstimate ? TEXTS[language].estimated(label) : label,
    pier: format.name(stop),
    time: format.time(at),
    date: `${format.date(at)} (${format.zone(at)})`,
  });
  const texts = TEXTS[language];
  return [end(texts.departs, trip.from, trip.from.departAt), end(texts.arrives, trip.to, trip.to.arriveAt)];
}

export function fareOf({ fareType }: Ticket, language: Language): string {
  return TEXTS[language].fares[fareType];
}

export function placeOf({ placeId, cabinId, isLapChild }: Ticket, language: Language): string | null {
  const texts = TEXTS[language];
  if (placeId === null) return isLapChild ? texts.onLap : null;
  return cabinId === null ? texts.seat(placeId) : texts.berth(placeId);
}

export function vesselFacts({ trip }: Booking, language: Language): Fact[] {
  const texts = TEXTS[language];
  const vessel: Fact = [texts.vessel, trip.vesselName];
  return trip.carrierName === null ? [vessel] : [vessel, [texts.carrier, trip.carrierName]];
}

export function helpNotes({ trip }: Booking, language: Language): string[] {
  return trip.supportPhone === null ? [] : [TEXTS[language].help(formatPhone(trip.supportPhone))];
}
