import type { PlaceByHand } from '@river-ferry/contract/office/disruptions';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { tripRefusals } from '@river-ferry/contract/trips';
import type { Place } from '@river-ferry/domain/layout';
import type { Claim } from '@river-ferry/domain/reseating';
import { legsOverlap } from '@river-ferry/domain/trip';

/** The claims with the places that an operator set, which must exist, be for tickets that have a place, and not clash. */
export function withPlacesByHand<C extends Claim & { ticketId: string | null }>(
  claims: readonly C[],
  byHand: readonly PlaceByHand[],
  places: readonly Place[],
): C[] {
  const known = new Set(places.map(({ placeId }) => placeId));
  const unknown = byHand.map(({ placeId }) => placeId).filter((placeId) => !known.has(placeId));
  if (unknown.length > 0) throw tripRefusals.unknown_place({ placeIds: unknown });

  const wanted = new Map<unknown, string>(byHand.map(({ ticketId, placeId }) => [ticketId, placeId]));
  const all = claims.map((claim) => ({
    ...claim,
    byHand: claim.state === 'sold' && claim.placeId !== null ? wanted.get(claim.ticketId) : undefined,
  }));
  const set = all.filter((claim) => claim.byHand);
  if (set.length < wanted.size) throw commonRefusals.not_found({ what: 'ticket' });
  const twice = set.filter((one, index) =>
    set.slice(0, index).some((other) => other.byHand === one.byHand && legsOverlap(one, other)),
  );
  if (twice.length > 0) throw tripRefusals.place_taken({ placeIds: twice.map((claim) => String(claim.byHand)) });
  return all;
}
