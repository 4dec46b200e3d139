import type { Pier } from '@river-ferry/contract/piers';
import { cancelOrder, createOrder, type NewOrder, type Order } from '@river-ferry/contract/taxi';
import type { Kopecks } from '@river-ferry/domain/money';
import { ORDER_LIFETIME } from '@river-ferry/domain/taxi';
import { SECOND } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import {
  defineSetting,
  piersResource,
  type ResourceState,
  useAccount,
  useEnqueue,
  useNow,
  useOutbox,
  usePhone,
  useResource,
  useRow,
} from '../../data/index.ts';
import { isProvisional, ordersResource } from '../../sync/resources/orders.ts';
import { pinAt } from '../map/index.ts';
import { Draft, EMPTY_DRAFT } from './draft.ts';
import { creationOf, type Standing, stageOf } from './standing.ts';

export const draftSetting = defineSetting({ name: 'taxi.draft', schema: Draft, initial: EMPTY_DRAFT });

function named(order: Order, piers: readonly Pier[]): Order {
  if (!isProvisional(order)) return order;
  return { ...order, pickup: pinAt(order.pickup, piers), dropoff: pinAt(order.dropoff, piers) };
}

function useStandingOf(interval: number): (order: Order) => Standing {
  const now = useNow(interval);
  const { items } = useOutbox();
  const piers = useResource(piersResource).data;
  return (order) => ({ order: named(order, piers), stage: stageOf(order, items, now) });
}

/** Newest first. */
export function useOrders(): ResourceState<Standing[]> {
  const { userId } = useAccount();
  const orders = useResource(ordersResource);
  const standingOf = useStandingOf(5 * SECOND);
  // A captain who also travels hears of the rides that they sail on the same topic.
  return { ...orders, data: orders.data.filter(({ passenger }) => passenger.id === userId).map(standingOf) };
}

/** A passenger has one at a time. */
export function useHasOpenDispute(): boolean {
  return useOrders().data.some(({ order }) => order.dispute?.status === 'open');
}

/** The order that the screen's address names. */
export function useRoutedOrder(): ResourceState<Standing | null> & { id: string } {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRow(ordersResource, id);
  const standingOf = useStandingOf(SECOND);
  return { ...row, id, data: row.data && standingOf(row.data) };
}

type Request = Omit<NewOrder, 'id'>;

interface OrderActions {
  /** Keeps a request as the order form's draft. */
  draft(request: Request, orderId?: string): Promise<void>;
  /** Resolves with the new order's id once it is in the outbox. */
  place(request: Request): Promise<string>;
  cancel(orderId: string, feeShown: Kopecks): Promise<void>;
}

export function useOrderActions(): OrderActions {
  const { settings, link } = usePhone();
  const enqueue = useEnqueue();
  const outbox = useOutbox();
  const bare = ({ pickup, dropoff, pax }: Request): Request => ({
    pickup: { lat: pickup.lat, lon: pickup.lon },
    dropoff: { lat: dropoff.lat, lon: dropoff.lon },
    pax,
  });
  const draft: OrderActions['draft'] = (request, orderId) =>
    settings.set(draftSetting, { ...bare(request), orderId: orderId ?? null, editedAt: link.now() });
  return {
    draft,
    async place(request) {
      const id = randomUUID();
      await draft(request, id);
      await enqueue(createOrder, { id, ...bare(request) }, { subject: id, goal: 'boat', askAfter: ORDER_LIFETIME });
      return id;
    },
    async cancel(orderId, fee) {
      const creation = creationOf(orderId, outbox.items);
      if (creation && (await outbox.discard(creation.clientId))) return;
      await enqueue(cancelOrder, { orderId, fee }, { subject: orderId });
    },
  };
}
