import type { Booking } from '@river-ferry/contract/bookings';
import { type FoundRide, searchSharedRides } from '@river-ferry/contract/shared-rides';
import { SECOND } from '@river-ferry/domain/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../data/index.ts';
import { useOwnHolds } from '../checkout/index.ts';
import { SearchResults, useRememberRoute, useSearchForm } from '../search/index.ts';
import { BookingSheet } from './booking-sheet.tsx';
import { RideCard } from './ride-card.tsx';
import { useTexts } from './texts.ts';

export function SharedSearchScreen(): ReactElement {
  const t = useTexts();
  const api = useApi();
  const form = useSearchForm();
  const holds = useOwnHolds();
  const rememberRoute = useRememberRoute();
  const [opened, setOpened] = useState<FoundRide | null>(null);

  const { from, to, date } = form;
  const query = from && to && { from: from.id, to: to.id, date };
  const rides = useQuery({
    queryKey: ['shared-rides', query],
    queryFn: query ? () => api(searchSharedRides, { query }) : skipToken,
    // A small boat fills up quickly.
    refetchInterval: 30 * SECOND,
    subscribed: useIsFocused(),
  });
  const holdOn = (ride: FoundRide): Booking | undefined => holds.find(({ sharedRideId }) => sharedRideId === ride.id);

  function open(ride: FoundRide): void {
    if (query) rememberRoute(query.from, query.to);
    setOpened(ride);
  }

  return (
    <>
      <SearchResults
        title={t('title')}
        form={form}
        results={rides}
        refresh={rides.refetch}
        keyOf={({ id }) => id}
        render={(ride) => <RideCard ride={ride} ownSeats={holdOn(ride)?.lines.length ?? 0} onOpen={() => open(ride)} />}
      />
      {opened && query && (
        <BookingSheet
          ride={rides.data?.items.find(({ id }) => id === opened.id) ?? opened}
          piers={{ from: query.from, to: query.to }}
          hold={holdOn(opened)}
          onStale={rides.refetch}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
