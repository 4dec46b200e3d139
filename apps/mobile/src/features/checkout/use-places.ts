import { topic } from '@river-ferry/contract/topics';
import { listPlaces, type PlaceState } from '@river-ferry/contract/trips';
import { SECOND } from '@river-ferry/domain/time';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApi, useTopic } from '../../data/index.ts';
import type { Sailing } from './draft.ts';

/** Subscribing ends in a fetch anyway, so the first one waits for it, but not for long. */
const SOCKET_HEAD_START = 1.5 * SECOND;

/** The places' states, followed while the screen is in front. Any amount of news during a fetch causes one more. */
export function usePlaces({
  voyageId,
  ...query
}: Sailing): UseQueryResult<{ items: PlaceState[]; freePlaces: number }> {
  const api = useApi();
  const isFocused = useIsFocused();
  const [news, setNews] = useState<'awaited' | 'heard' | 'fetched'>('awaited');
  const places = useQuery({
    queryKey: ['places', voyageId, query],
    queryFn: () => api(listPlaces, { params: { id: voyageId }, query }),
    enabled: false,
    gcTime: 0,
  });
  const hear = (): void => setNews('heard');
  useTopic(isFocused ? topic('trip_places', voyageId) : null, { onEvent: hear, onGap: hear });

  const { fetchStatus, refetch } = places;
  useEffect(() => {
    if (!isFocused) return setNews('awaited');
    if (news === 'fetched' || fetchStatus !== 'idle') return;
    const timer = setTimeout(
      () => {
        setNews('fetched');
        void refetch();
      },
      news === 'awaited' ? SOCKET_HEAD_START : 0,
    );
    return () => clearTimeout(timer);
  }, [isFocused, news, fetchStatus, refetch]);
  return places;
}
