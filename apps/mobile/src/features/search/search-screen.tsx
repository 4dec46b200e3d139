import { queryInt } from '@river-ferry/contract/fields';
import { listDestinations, type VoyageSummary } from '@river-ferry/contract/trips';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { type Party, partySize } from '@river-ferry/domain/fares';
import { MINUTE } from '@river-ferry/domain/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { useApi } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { holdOn, useOwnHolds, useStartCheckout } from '../checkout/index.ts';
import { PartyField } from './party-field.tsx';
import { useRememberRoute } from './recent-routes.tsx';
import { SearchResults, useSearchForm } from './search-results.tsx';
import { useTexts } from './texts.ts';
import { useVoyages } from './use-voyages.ts';
import { VoyageCard } from './voyage-card.tsx';

const Heads = queryInt(0, MAX_TRAVELLERS).default(0);

/** A link may fill in the form. Whatever in it makes no sense is left at its default. */
const LinkedParty = z
  .object({ adult: Heads, child: Heads, concession: Heads })
  .refine((party) => partySize(party) >= 1 && partySize(party) <= MAX_TRAVELLERS)
  .catch({ adult: 1, child: 0, concession: 0 });

export function SearchScreen(): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const api = useApi();
  const link = useLocalSearchParams();
  const form = useSearchForm();
  const [party, setParty] = useState<Party>(() => LinkedParty.parse(link));
  const holds = useOwnHolds();
  const startCheckout = useStartCheckout();
  const rememberRoute = useRememberRoute();

  const found = useVoyages(form, party);
  const { from, to } = form;
  const destinations = useQuery({
    queryKey: ['destinations', from?.id],
    queryFn: from ? () => api(listDestinations, { query: { from: from.id } }) : skipToken,
    staleTime: 5 * MINUTE,
  });

  function renderVoyage(item: VoyageSummary): ReactElement | null {
    if (!from || !to) return null;
    return (
      <VoyageCard
        voyage={item}
        from={format.name(from)}
        to={format.name(to)}
        people={partySize(party)}
        ownPlaces={holdOn(item.id, holds)?.placeIds.length ?? 0}
        onOpen={() => {
          rememberRoute(from.id, to.id);
          startCheckout({ voyageId: item.id, from: from.id, to: to.id, fromStop: item.fromStop }, party);
        }}
      />
    );
  }

  return (
    <SearchResults
      title={t('title')}
      form={form}
      {...found}
      destinations={destinations.data?.items}
      render={renderVoyage}
    >
      <PartyField party={party} onChange={setParty} />
    </SearchResults>
  );
}
