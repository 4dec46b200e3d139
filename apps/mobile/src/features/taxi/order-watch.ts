import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline, useOutbox } from '../../data/index.ts';
import { isProvisional } from '../../sync/resources/orders.ts';
import { showFailure, showToast } from '../../ui/index.ts';
import { creationOf } from './standing.ts';
import { useTexts } from './texts.ts';
import { useOrders } from './use-orders.ts';

/** Mounted once beside the signed-in screens: keeps orders fresh, and sees that none is left held in the outbox. */
export function OrderWatch(): null {
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const shownPath = usePathname();
  const held = useOrders().data.find(({ order }) => creationOf(order.id, outbox.items)?.state === 'held');

  const settle = useEffectEvent(() => {
    const creation = held && creationOf(held.order.id, outbox.items);
    if (!creation) return;
    const path = `/order/${held.order.id}`;
    const t = useTexts.now;
    // There is nothing to ask if the server has the order after all, or the passenger has since cancelled it.
    if (!isProvisional(held.order)) outbox.confirm(creation.clientId).catch(showFailure);
    else if (held.stage !== 'held') outbox.discard(creation.clientId).catch(showFailure);
    else if (path !== shownPath) {
      showToast(t('held'), { message: t('heldToast'), tone: 'warn', opens: path });
    }
  });
  const matter = held && `${held.order.id} ${held.stage}`;
  useEffect(() => {
    if (matter && isOnline) settle();
  }, [matter, isOnline]);
  return null;
}
