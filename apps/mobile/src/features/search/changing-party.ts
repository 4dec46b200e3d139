import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';

const standingIn = ({ tickets }: Booking): Ticket[] =>
  tickets.filter(({ status, isLapChild }) => status === 'valid' && !isLapChild);

function leansOnAnother(booking: Booking): boolean {
  const groups = standingIn(booking).map(({ ageGroup }) => ageGroup);
  return groups.includes('needs_adult') && !groups.includes('adult');
}

/**
 * The tickets that a change of this booking's date offers. A young child who was booked apart from their adult can
 * leave only together with them, so then it offers all that the user has for the ride.
 */
export function changingParty(booking: Booking, all: readonly Booking[]): Ticket[] {
  const rideOf = ({ trip }: Booking): string => `${trip.id} ${trip.from.index} ${trip.to.index}`;
  const ride = [booking, ...all.filter((other) => other.id !== booking.id && rideOf(other) === rideOf(booking))];
  const [own, everyone] = [standingIn(booking), ride.flatMap(standingIn)];
  return own.length > 0 && everyone.length <= MAX_TRAVELLERS && ride.some(leansOnAnother) ? everyone : own;
}
