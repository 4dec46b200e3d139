import { isUnderWay } from '@river-ferry/domain/taxi';
import type { ReactElement } from 'react';
import { OrderChat } from '../chat/index.ts';
import { OrderNotHere } from './order-parts.tsx';
import { useTexts } from './texts.ts';
import { useRoutedOrder } from './use-orders.ts';

export function OrderChatScreen(): ReactElement {
  const t = useTexts();
  const row = useRoutedOrder();
  if (!row.data) return <OrderNotHere row={row} />;
  const { order } = row.data;
  const isMeeting = isUnderWay(order.status) && order.startedAt === null;
  return (
    <OrderChat order={order} quickReplies={isMeeting ? [t('replyHere'), t('replyComing'), t('replyWhere')] : []} />
  );
}
