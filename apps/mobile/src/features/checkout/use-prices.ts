import type { Voyage } from '@river-ferry/contract/trips';
import { kindOf, type Place, placesOf } from '@river-ferry/domain/layout';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { sittersOf } from '@river-ferry/domain/seating/party';
import { useMemo } from 'react';
import type { DraftTraveller } from './draft.ts';

interface Prices {
  /** With the place's supplement. A place that is left to the server counts as the cheapest of its kind. */
  of(traveller: DraftTraveller): Kopecks;
  total: Kopecks;
  /** Whether a place that is left to the server could cost more than that. */
  mayCostMore: boolean;
  /** The total that a hold must come to; null when it is shown only as "from". */
  firmTotal: Kopecks | null;
}

/** `oldPlaceIds` are the travellers' places before a change of date. */
export function usePrices(
  { layout, fares }: Voyage,
  travellers: readonly DraftTraveller[],
  oldPlaceIds: readonly (string | null)[] = [],
): Prices {
  const places = useMemo(() => placesOf(layout), [layout]);
  const party = sittersOf(
    travellers.map(({ placeId }, index) => ({
      isChild: false,
      kind: oldPlaceIds[index] ? kindOf(oldPlaceIds[index]) : null,
      chosen: places.find((place) => place.placeId === placeId),
    })),
  );
  const supplementsOf = (some: readonly Place[]): Kopecks[] => some.map(({ supplement }) => supplement);
  function of(traveller: DraftTraveller): Kopecks {
    const { chosen, kind } = party[travellers.indexOf(traveller)] ?? {};
    const alike = chosen ? [chosen] : places.filter((place) => place.kind === kind);
    return fares[traveller.fareType] + Math.min(...supplementsOf(alike.length > 0 ? alike : places));
  }
  const total = sumOf(travellers, of);
  const mayCostMore = new Set(supplementsOf(places)).size > 1 && travellers.some(({ placeId }) => placeId === null);
  return { of, total, mayCostMore, firmTotal: mayCostMore ? null : total };
}
