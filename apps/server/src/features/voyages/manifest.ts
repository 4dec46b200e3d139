import type { ManifestEntry } from '@river-ferry/contract/office/voyages';
import type { Scope } from '../../infra/scope.ts';
import { legOf, readLiveBookings } from '../bookings/index.ts';

/** By boarding stop, with each party together. */
export async function readManifest(scope: Scope, tripId: string): Promise<ManifestEntry[]> {
  return (await readLiveBookings(scope, tripId))
    .sort((a, b) => a.booking.fromStop - b.booking.fromStop)
    .flatMap(({ booking, tickets }) =>
      tickets
        .filter(({ status }) => status === 'valid' || status === 'used')
        .map((ticket) => ({
          ...ticket,
          ...legOf(booking),
          ticketId: ticket.id,
          documentNumber: ticket.sealedNumber && scope.keyring.open(ticket.sealedNumber),
          isAboard: ticket.status === 'used',
        })),
    );
}
