import { useMemo, useSyncExternalStore } from 'react';
import type { Outbox } from '../sync/outbox.ts';
import type { OutboxItem } from '../sync/outbox-item.ts';
import { useAccount } from './provider.tsx';

export type OutboxState = Pick<Outbox, 'items' | 'confirm' | 'discard' | 'dismiss'>;

export function useEnqueue(): Outbox['enqueue'] {
  const { outbox } = useAccount();
  return useMemo(() => outbox.enqueue.bind(outbox), [outbox]);
}

export function useOutbox(): OutboxState {
  const { outbox } = useAccount();
  const items = useSyncExternalStore(outbox.changed.listen, () => outbox.items);
  return useMemo(
    () => ({
      items,
      confirm: (clientId) => outbox.confirm(clientId),
      discard: (clientId) => outbox.discard(clientId),
      dismiss: (clientId) => outbox.dismiss(clientId),
    }),
    [outbox, items],
  );
}

/** How one action is getting on. Null once it is delivered and forgotten, or dismissed. */
export function useDelivery(clientId: string | null | undefined): OutboxItem | null {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.changed.listen, () => outbox.find(clientId ?? '') ?? null);
}
