import { payOrder } from '@river-ferry/contract/taxi';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { PaymentScreen } from '../payment/index.ts';
import { Bill } from './bill.tsx';
import { OrderNotHere } from './order-parts.tsx';
import { useRoutedOrder } from './use-orders.ts';

export function OrderPayScreen(): ReactElement | null {
  const row = useRoutedOrder();
  const { id } = row;
  const order = row.data?.order;
  const isDone = useIsFocused() && order?.due === 0;
  useEffect(() => {
    if (isDone) router.dismissTo(`/order/${id}`);
  }, [isDone, id]);

  if (!order) return <OrderNotHere row={row} />;
  if (order.due === 0) return null;
  return (
    <PaymentScreen
      path={`/order/${id}/pay`}
      amount={order.due}
      payments={order.payments}
      route={payOrder}
      id={id}
      refresh={row.refresh}
    >
      <Bill order={order} />
    </PaymentScreen>
  );
}
