import { acceptOffer } from '@river-ferry/contract/taxi';
import { useMachine } from '@xstate/react';
import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { useAccount, useIsOnline, useOutbox } from '../../data/index.ts';
import { isProvisional, ordersResource } from '../../sync/resources/orders.ts';
import { LiveView } from './live-view.tsx';
import { OffersView } from './offers-view.tsx';
import { type OrderPorts, orderMachine } from './order-machine.ts';
import { OrderNotHere } from './order-parts.tsx';
import { PlainView } from './plain-view.tsx';
import { creationOf, type Standing } from './standing.ts';
import { SummaryView } from './summary-view.tsx';
import { useTexts } from './texts.ts';
import { useRoutedOrder } from './use-orders.ts';
import { ExpiredView, HeldView, QueuedView } from './waiting-views.tsx';

function OrderFlow({ order, stage, refresh }: Standing & { refresh: () => Promise<void> }): ReactElement {
  const t = useTexts();
  const account = useAccount();
  const isOnline = useIsOnline();
  const ports: OrderPorts = {
    async accept(offerId) {
      const params = { id: order.id };
      try {
        const accepted =
          (await account.commands.takeUp(acceptOffer, params)) ??
          (await account.commands.send(acceptOffer, { params, body: { offerId } }, { what: t('acceptingOffer') }));
        await account.open(ordersResource).save(accepted);
        return accepted;
      } catch (error) {
        // A refusal is news about the offers, and a request with no answer may have landed.
        void refresh();
        throw error;
      }
    },
  };
  const [state, send] = useMachine(orderMachine, { input: { ports, stage } });
  useLayoutEffect(() => send({ type: 'seen', stage }), [send, stage]);

  if (state.matches('held')) return <HeldView order={order} />;
  if (state.matches('queued') && !isOnline) return <QueuedView order={order} />;
  if (state.matches('expired')) return <ExpiredView order={order} />;
  if (state.matches('underWay')) return <LiveView order={order} />;
  if (state.matches('ended')) return <SummaryView order={order} refresh={refresh} />;
  if (state.matches('following')) return <PlainView order={order} />;
  return (
    <OffersView
      order={order}
      acceptingId={state.matches({ open: 'accepting' }) ? state.context.offerId : null}
      error={state.context.error}
      onAccept={(offerId) => send({ type: 'accept', offerId })}
      onDismissError={() => send({ type: 'dismiss' })}
    />
  );
}

export function OrderScreen(): ReactElement {
  const row = useRoutedOrder();
  const isRefused = creationOf(row.id, useOutbox().items)?.state === 'refused';
  const [wasProvisional, setWasProvisional] = useState(false);
  const order = row.data?.order;
  useEffect(() => order && setWasProvisional(isProvisional(order)), [order]);

  if (row.data) return <OrderFlow key={row.id} {...row.data} refresh={row.refresh} />;
  // An order that was refused or taken back leaves its draft in the form.
  return isRefused || wasProvisional ? <Redirect href="/taxi" /> : <OrderNotHere row={row} />;
}
