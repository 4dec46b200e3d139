import type { Booking } from '@river-ferry/contract/bookings';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { adultTraveller, type Journey, signIn } from './account.ts';
import type { Demo } from './demo.ts';

/** Sells this many places on one voyage, to "Passenger 1", "Passenger 2" and so on, in the fewest bookings. */
export async function sellToCrowd(demo: Demo, people: number, journey: Journey = {}): Promise<Booking[]> {
  const buyer = await signIn(demo);
  const waiting = Array.from({ length: people }, (_, index) => adultTraveller(`Passenger ${index + 1}`));
  const bookings: Booking[] = [];
  while (waiting.length > 0)
    bookings.push(await buyer.buy({ ...journey, travellers: waiting.splice(0, MAX_TRAVELLERS) }));
  return bookings;
}
