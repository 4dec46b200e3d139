import type { Voyage } from '@river-ferry/contract/trips';
import { placesOf } from '@river-ferry/domain/layout';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { useMemo } from 'react';
import type { DraftTraveller } from './draft.ts';

interface Prices {
  /** With the place's supplement. A place that is left to the server counts as the cheapest there is. */
  of(traveller: DraftTraveller): Kopecks;
  total: Kopecks;
  /** Whether a place that is left to the server could cost more than that. */
  mayCostMore: boolean;
  /** The total that a hold must come to; null when it is shown only as "from". */
  firmTotal: Kopecks | null;
}

export function usePrices({ layout, fares }: Voyage, travellers: readonly DraftTraveller[]): Prices {
  const supplements = useMemo(
    () => new Map<string | null, Kopecks>(placesOf(layout).map((place) => [place.placeId, place.supplement])),
    [layout],
  );
  const [least, most] = [Math.min(...supplements.values()), Math.max(...supplements.values())];
  const of: Prices['of'] = ({ fareType, placeId }) => fares[fareType] + (supplements.get(placeId) ?? least);
  const total = sumOf(travellers, of);
  const mayCostMore = most > least && travellers.some(({ placeId }) => placeId === null);
  return { of, total, mayCostMore, firmTotal: mayCostMore ? null : total };
}
