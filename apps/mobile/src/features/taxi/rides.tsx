import type { ReactElement } from 'react';
import type { TripSource } from '../trips/index.ts';
import { RideCard } from './ride-card.tsx';
import { isCurrent, isOwed } from './standing.ts';
import { useOrders } from './use-orders.ts';

/** Taxi rides for the list of trips. An order that no captain took was no trip. */
export function useRides(): TripSource {
  const { data, ...state } = useOrders();
  const entries = data
    .filter((standing) => isCurrent(standing) || standing.order.captain !== null)
    .map((standing) => ({
      key: standing.order.id,
      at: Date.parse(standing.order.createdAt),
      isUpcoming: isCurrent(standing),
      card: <RideCard standing={standing} />,
    }));
  return { ...state, entries };
}

/** For Home: the ride under way, and any that is still to be paid for. */
export function PressingRides(): ReactElement[] {
  const pressing = useOrders().data.filter((standing) => isCurrent(standing) || isOwed(standing));
  return pressing.map((standing) => <RideCard key={standing.order.id} standing={standing} />);
}
