import type { Booking } from '@river-ferry/contract/bookings';
import type { listOffersAboard, sellFreePlaces } from '@river-ferry/contract/pier-sales';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import { tripRefusals } from '@river-ferry/contract/trips';
import { fareFor } from '@river-ferry/domain/fares';
import { isSoldAboard } from '@river-ferry/domain/pier-sales';
import { DAY } from '@river-ferry/domain/time';
import { directLegs } from '@river-ferry/domain/trip';
import type { Call } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { requireCrew, setBoarded } from '../boarding/index.ts';
import { bookingView, lockPlaces, placeParty, readBooking } from '../bookings/index.ts';
import { readClaims, readTrip } from '../trips/index.ts';
import { tellPhone } from './keeps.ts';
import { needsDocuments, offersOn, ridersOf, takeMoney } from './sale.ts';

export async function readOffers(
  scope: Scope,
  { caller, params, query }: Call<typeof listOffersAboard>,
): Promise<ReplyOf<typeof listOffersAboard>> {
  await requireCrew(scope, caller.userId, params.id);
  const [{ trip, carrier }, claims] = await Promise.all([readTrip(scope, params.id), readClaims(scope, params.id)]);
  if (!carrier) throw commonRefusals.not_found({ what: 'voyage' });
  const fares = directLegs(trip.stops, trip.fares).filter(
    (fare) => fare.from === query.from && isSoldAboard(trip, fare),
  );
  return { needsDocuments: needsDocuments(carrier), items: await offersOn(scope, trip, claims, fares) };
}

export async function sellFree(
  tx: Tx,
  { caller: { userId }, params, body }: Call<typeof sellFreePlaces>,
): Promise<Booking> {
  await requireCrew(tx, userId, params.id);
  const locked = await lockPlaces(tx, params.id);
  const { trip, carrier } = locked;
  if (!carrier) throw commonRefusals.not_found({ what: 'voyage' });
  const fare = fareFor(trip.fares, body);
  if (!fare) throw tripRefusals.route_not_sold();
  if (!isSoldAboard(trip, fare) || tx.now >= trip.arriveAt + DAY) throw tripRefusals.not_on_sale();

  const riders = await ridersOf(tx, userId, carrier, body);
  const { tender, hasAdultElsewhere } = body;
  const held = await placeParty(tx, locked, { userId: null, tender, fare, riders, hasAdultElsewhere });
  const { booking, tickets } = await takeMoney(tx, { userId, carrierId: carrier.id, kind: 'aboard' }, held, body);
  await setBoarded(tx, booking, tickets, tx.now);
  tellPhone(tx, userId);
  return bookingView(tx, await readBooking(tx, booking.id));
}
