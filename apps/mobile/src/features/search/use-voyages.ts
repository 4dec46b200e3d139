import { listVoyageDays, searchVoyages, type VoyageSummary } from '@river-ferry/contract/trips';
import type { Party } from '@river-ferry/domain/fares';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../data/index.ts';
import { STRIP_DAYS, stripStart } from './days.ts';
import type { SearchForm, SearchResultsProps } from './search-results.tsx';

type Found = Pick<SearchResultsProps<VoyageSummary>, 'results' | 'refresh' | 'keyOf' | 'prices'>;

/** The day's voyages and the nearby days' prices, as `SearchResults` takes them. */
export function useVoyages({ from, to, today, date }: SearchForm, party: Party): Found {
  const api = useApi();
  const start = stripStart(today, date);
  const wanted = from && to && { from: from.id, to: to.id, ...party };
  // Behind another screen the search is left alone, and on coming back it is fetched again if it is stale.
  const subscribed = useIsFocused();
  const voyages = useQuery({
    queryKey: ['voyages', wanted, date],
    queryFn: wanted ? () => api(searchVoyages, { query: { ...wanted, date } }) : skipToken,
    staleTime: 10 * SECOND,
    subscribed,
  });
  const days = useQuery({
    queryKey: ['voyage-days', wanted, start],
    queryFn: wanted ? () => api(listVoyageDays, { query: { ...wanted, start, days: STRIP_DAYS } }) : skipToken,
    staleTime: 5 * MINUTE,
    subscribed,
  });
  return {
    results: voyages,
    refresh: () => Promise.all([voyages.refetch(), days.refetch()]),
    keyOf: ({ id, fromStop }) => `${id}:${fromStop}`,
    prices: days.data?.items,
  };
}
