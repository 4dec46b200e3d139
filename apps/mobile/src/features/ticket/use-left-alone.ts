import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { leftAlone } from '@river-ferry/domain/escorts';
import { shownName } from '@river-ferry/domain/names';
import { bookingsResource, useResource } from '../../data/index.ts';
import { useTravellerTexts } from './traveller-texts.ts';

/** Names the children of the account whom these tickets' going would leave with no adult, in a sentence. */
export function useLeftAlone({ trip }: Booking, leaving: readonly Ticket[]): string | null {
  const t = useTravellerTexts();
  const company = useResource(bookingsResource)
    .data.filter((booking) => booking.trip.id === trip.id)
    .flatMap(({ tickets, trip: { from, to } }) => tickets.map((each) => ({ ...each, from: from.index, to: to.index })))
    .filter(({ status }) => status !== 'refunded');
  const staying = company.filter((each) => !leaving.some(({ id }) => id === each.id));
  const names = leftAlone(company, staying).map(shownName);
  return names.length > 0 ? t('leftAlone', { names: names.join(', ') }) : null;
}
