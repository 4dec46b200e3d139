import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../data/index.ts';
import { showToast } from '../../ui/index.ts';
import type { TripSource } from '../trips/index.ts';
import { RideCard } from './ride-card.tsx';
import { isCurrent, isOwed } from './standing.ts';
import { useTexts } from './texts.ts';
import { useOrders } from './use-orders.ts';

/** Taxi rides for the list of trips. An order that no captain took was no trip. */
export function useRides(): TripSource {
  const { data, refresh } = useOrders();
  const entries = data
    .filter((standing) => isCurrent(standing) || standing.order.captain !== null)
    .map((standing) => ({
      key: standing.order.id,
      at: Date.parse(standing.order.createdAt),
      isUpcoming: isCurrent(standing),
      card: <RideCard standing={standing} />,
    }));
  return { entries, refresh };
}

/** For Home: the ride under way, and any that is still to be paid for. */
export function PressingRides(): ReactElement[] {
  const pressing = useOrders().data.filter((standing) => isCurrent(standing) || isOwed(standing));
  return pressing.map((standing) => <RideCard key={standing.order.id} standing={standing} />);
}

/** Mounted once beside the signed-in screens: keeps orders fresh, and calls attention to one that waits for a word. */
export function OrderWatch(): null {
  const heldId = useOrders().data.find(({ stage }) => stage === 'held')?.order.id;
  const isOnline = useIsOnline();
  const shownPath = usePathname();
  const ask = useEffectEvent((path: string) => {
    if (path === shownPath) return;
    const t = useTexts.now;
    showToast(t('held'), { message: t('heldToast'), tone: 'warn', onPress: () => router.push(path) });
  });
  useEffect(() => {
    if (heldId && isOnline) ask(`/order/${heldId}`);
  }, [heldId, isOnline]);
  return null;
}
