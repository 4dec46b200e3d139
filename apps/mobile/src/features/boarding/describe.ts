import type { CrewTrip, ListedTicket } from '@river-ferry/contract/boarding';
import { shownName } from '@river-ferry/domain/names';
import { useFormat } from '../../i18n/index.ts';
import { useTexts } from './texts.ts';

interface Describe {
  name(ticket: ListedTicket): string;
  /** Place 4A · Child · 9 years · to Bolgar */
  details(ticket: ListedTicket): string;
  stop(index: number): string;
  /** What the crew must look at before these people board. */
  checks(tickets: readonly ListedTicket[]): string[];
}

export function useDescribe(trip: CrewTrip): Describe {
  const t = useTexts();
  const format = useFormat();
  const stop = (index: number): string => format.name(trip.stops[index] ?? { name: '' });
  return {
    stop,
    name: (ticket) => shownName(ticket) ?? t('nameless'),
    details: ({ placeId, lapOf, fareType, age, to }) =>
      [
        placeId !== null && t('place', { place: placeId }),
        lapOf !== null && t('onLap'),
        fareType !== 'adult' && t(fareType),
        age !== null && t('years', { count: age }),
        trip.kind === 'voyage' && trip.stops.length > 2 && t('to', { stop: stop(to) }),
      ]
        .filter(Boolean)
        .join(' · '),
    checks: (tickets) => [
      ...(tickets.some(({ fareType }) => fareType === 'child') ? [t('checkChild')] : []),
      ...(tickets.some(({ fareType }) => fareType === 'concession') ? [t('checkConcession')] : []),
    ],
  };
}
